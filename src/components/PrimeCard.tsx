import { useMutation } from '@tanstack/react-query';
import { useApp } from '../context/AppContext';
import { useSession } from '../context/SessionContext';
import { useOnline } from '../hooks/useOnline';
import { useBuyer, useHasPrime } from '../hooks/usePrime';
import { messageOf, useToast } from '../hooks/useToast';
import { isUnreachable } from '../api/client';
import type { PurchaseOutcome, RestoreOutcome } from '../platform/billing';
import { fetchCheckedStores } from '../services/primeService';
import { Button } from './Button';
import { Card } from './Card';
import { calendarDate } from './format';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Pill } from './Pill';
import { Txt } from './Txt';

const OUTCOMES: Record<PurchaseOutcome | RestoreOutcome, string | null> = {
  purchased: null,
  restored: null,
  cancelled: null,
  pending: 'Your payment is pending. Prime opens as soon as the store confirms it.',
  interrupted: 'The purchase was interrupted. If you were charged, Restore purchase will bring it back.',
  unavailable: 'The store cannot sell Prime on this device right now.',
  nothing: 'The store has no active Prime purchase for you.',
};

function Offer() {
  const { billing } = useApp().platform;
  const buyer = useBuyer();
  const offer = useOnline(['offer'], async (api) => {
    const [status, stores] = await Promise.all([billing.getStatus(), fetchCheckedStores(api)]);
    return status.available && stores.includes(status.store) ? status : null;
  });
  const order = useMutation<PurchaseOutcome | RestoreOutcome, unknown, 'purchasePrime' | 'restore'>({
    mutationFn: (step) => billing[step](buyer),
  });

  if (offer.error)
    return (
      <>
        <Txt kind="label" colour="warning">
          {isUnreachable(offer.error) ? 'Prime needs a connection' : messageOf(offer.error)}
        </Txt>
        <Button look="secondary" label="Try again" onPress={() => void offer.refetch()} />
      </>
    );
  if (offer.data === null) return <Txt kind="detail">{OUTCOMES.unavailable}</Txt>;

  const outcome = order.data ?? (offer.data?.pending ? 'pending' : null);
  const failure = isUnreachable(order.error)
    ? 'We could not reach our server to confirm it. Use Restore purchase once you are online.'
    : messageOf(order.error);
  const message = order.error ? failure : outcome && OUTCOMES[outcome];
  return (
    <>
      {message !== null && (
        <Txt kind="label" colour="warning" role="alert">
          {message}
        </Txt>
      )}
      <Button
        label={offer.data ? `Get Prime for ${offer.data.price}` : 'Get Prime'}
        busy={!offer.data || order.isPending}
        onPress={() => order.mutate('purchasePrime')}
      />
      {offer.data && (
        <Txt kind="detail" centred>
          Renews every {offer.data.period} until you cancel it in the store.
        </Txt>
      )}
      <Button look="link" label="Restore purchase" disabled={order.isPending} onPress={() => order.mutate('restore')} />
    </>
  );
}

export function PrimeCard() {
  const { billing } = useApp().platform;
  const { primeExpiresAt } = useSession().user;
  const { toastError } = useToast();
  const active = useHasPrime();
  return (
    <Card pinned>
      <Row>
        <Icon name="star" colour="accentText" />
        <Txt kind="heading" role="heading" fill>
          Elevenfold Prime
        </Txt>
        {active && <Pill label="Active" colour="good" />}
      </Row>
      <Txt kind="detail">
        Ready-made teams from our editors for featured matches, with their notes. Copies stay yours.
      </Txt>
      {primeExpiresAt !== null && (
        <Txt kind="label">
          {active ? 'Paid until' : 'Ended on'} {calendarDate(primeExpiresAt)}
        </Txt>
      )}
      {active ? (
        <Button
          look="secondary"
          label="Manage in the store"
          onPress={() => void billing.openSubscriptions().catch(toastError)}
        />
      ) : (
        <Offer />
      )}
    </Card>
  );
}
