import { StyleSheet } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { RADIUS, SPACE } from '../theme/metrics';
import { Button, type Action } from './Button';
import { Row, Stack } from './Layout';
import { Txt } from './Txt';

interface Props {
  title: string;
  text?: string;
  action?: Action;
  otherAction?: Action;
}

/** An amber card that says what needs attention, and carries the way to deal with it. */
export function Notice({ title, text, action, otherAction }: Props) {
  const { colours } = useTheme();
  return (
    <Stack gap="sm" style={[styles.card, { backgroundColor: colours.notice, borderColor: colours.noticeBorder }]}>
      <Stack gap="none" aria-live="polite">
        <Txt kind="label" colour="onNotice">
          {title}
        </Txt>
        {Boolean(text) && (
          <Txt kind="detail" colour="onNotice">
            {text}
          </Txt>
        )}
      </Stack>
      {action && (
        <Row wrap>
          <Button grow {...action} />
          {otherAction && <Button grow look="noticeLink" {...otherAction} />}
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACE.md, borderRadius: RADIUS.card, borderWidth: 1 } });
