import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { messageOf } from '../hooks/useToast';
import { Button } from './Button';
import { Field } from './Input';
import { Sheet } from './Sheet';
import { Txt } from './Txt';

interface Props {
  title: string;
  text: string;
  name: string;
  schema: z.ZodString;
  /** If it throws, the sheet stays open and shows why. */
  onSave: (name: string) => unknown;
  onClose: () => void;
}

/** Asks for one name. */
export function NameSheet({ title, text, name, schema, onSave, onClose }: Props) {
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(z.object({ name: schema })),
    defaultValues: { name },
  });
  const submit = () =>
    void handleSubmit(async (form) => {
      try {
        await onSave(form.name);
        onClose();
      } catch (error) {
        setError('name', { message: messageOf(error) });
      }
    })();
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label="Save" busy={formState.isSubmitting} onPress={submit} />}
    >
      <Txt kind="detail">{text}</Txt>
      <Field control={control} name="name" label="Name" autoFocus returnKeyType="done" onSubmitEditing={submit} />
    </Sheet>
  );
}
