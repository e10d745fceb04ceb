import { ActivityIndicator, StyleSheet } from 'react-native';
import { isUnreachable } from '../api/client';
import { useTheme } from '../context/ThemeContext';
import { messageOf } from '../hooks/useToast';
import { SPACE } from '../theme/metrics';
import { Button, type Action } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Txt } from './Txt';

export const EmptyCard = ({
  icon,
  title,
  text,
  action,
}: {
  icon: IconName;
  title: string;
  text: string;
  action?: Action;
}) => (
  <Card style={styles.empty}>
    <Icon name={icon} colour="accentText" size={36} />
    <Txt kind="heading" centred>
      {title}
    </Txt>
    <Txt colour="muted" centred>
      {text}
    </Txt>
    {action && <Button {...action} />}
  </Card>
);

const Spinner = () => (
  <ActivityIndicator aria-label="Loading" size="large" color={useTheme().colours.accentText} style={styles.spinner} />
);

interface WaitingProps {
  /** What is being loaded, to go before "needs a connection". */
  what: string;
  error: unknown;
  refetch: () => unknown;
}

/** Stands where something has not arrived: a spinner, or why it failed and a way to try again. */
export function Waiting({ what, error, refetch }: WaitingProps) {
  if (!error) return <Spinner />;
  const action = { label: 'Try again', onPress: () => void refetch() };
  return isUnreachable(error) ? (
    <EmptyCard
      icon="cloud-offline-outline"
      title={`${what} needs a connection`}
      text="Check your network, then try again."
      action={action}
    />
  ) : (
    <EmptyCard icon="alert-circle-outline" title={`${what} did not load`} text={messageOf(error)} action={action} />
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: SPACE.md, padding: SPACE.xl },
  spinner: { padding: SPACE.xl },
});
