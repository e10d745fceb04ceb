import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { RADIUS, SPACE, TARGET } from '../theme/metrics';
import { Stack } from './Layout';
import { Txt } from './Txt';

export function useInputBox() {
  const { colours } = useTheme();
  return [styles.box, { backgroundColor: colours.page, borderColor: colours.outline }];
}

export function Input({ style, ...props }: TextInputProps) {
  const { colours, type, dark } = useTheme();
  const { fontFamily, fontSize } = type('body');
  return (
    <TextInput
      placeholderTextColor={colours.muted}
      keyboardAppearance={dark ? 'dark' : 'light'}
      style={[useInputBox(), { fontFamily, fontSize, color: colours.text }, props.multiline && styles.multiline, style]}
      {...props}
    />
  );
}

interface FieldProps<Form extends FieldValues> extends TextInputProps {
  control: Control<Form>;
  name: FieldPathByValue<Form, string>;
  label: string;
}

/** A form's text field, with its label above and its error beneath. */
export function Field<Form extends FieldValues>({ control, name, label, ...props }: FieldProps<Form>) {
  const {
    field: { value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Stack gap="xs">
      <Txt kind="label">{label}</Txt>
      <Input aria-label={label} value={value} onChangeText={onChange} onBlur={onBlur} {...props} />
      {error && (
        <Txt kind="detail" colour="bad" role="alert">
          {error.message}
        </Txt>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: TARGET,
    minWidth: 0,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  multiline: { minHeight: 132, textAlignVertical: 'top' },
});
