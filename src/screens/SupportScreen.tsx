import { MESSAGE_LENGTH, newTicketSchema, type Ticket } from '@elevenfold/core/api/support';
import { ACCOUNT_SCOPE } from '@elevenfold/core/sync';
import { zodResolver } from '@hookform/resolvers/zod';
import Constants from 'expo-constants';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Platform } from 'react-native';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { calendarDate } from '../components/format';
import { Field } from '../components/Input';
import { Row } from '../components/Layout';
import { Pill } from '../components/Pill';
import { Page } from '../components/Page';
import { Screen } from '../components/Screen';
import { Waiting } from '../components/States';
import { Txt } from '../components/Txt';
import { useApp } from '../context/AppContext';
import { useNote, type Note } from '../hooks/useNote';
import { useOnline } from '../hooks/useOnline';
import { messageOf, useToast } from '../hooks/useToast';
import { fetchTickets, sendTicket } from '../services/supportService';
import type { Colour } from '../theme/colours';

const APP_VERSION = `${Constants.expoConfig?.version} (${Platform.OS})`;

const STATUSES: Record<Ticket['status'], { label: string; colour: Colour }> = {
  open: { label: 'Open', colour: 'warning' },
  answered: { label: 'Answered', colour: 'good' },
  closed: { label: 'Closed', colour: 'muted' },
};

function TicketForm({ draft: { kept, keep }, onSent }: { draft: Note<'support'>; onSent: () => void }) {
  const { api, newId } = useApp();
  const { toast } = useToast();
  const ticketWith = (message: string) => ({ id: newId(), message, appVersion: APP_VERSION });
  const { control, handleSubmit, reset, setError, formState } = useForm({
    resolver: zodResolver(newTicketSchema),
    defaultValues: ticketWith(kept ?? ''),
  });
  const message = useWatch({ control, name: 'message' });

  useEffect(() => keep(message), [keep, message]);

  const submit = handleSubmit(async (ticket) => {
    try {
      await sendTicket(api, ticket);
      reset(ticketWith(''));
      toast('Sent. Our reply will appear here.');
      onSent();
    } catch (error) {
      setError('message', { message: `Not sent, and your text is kept. ${messageOf(error)}` });
    }
  });

  return (
    <Card>
      <Field control={control} name="message" label="How can we help?" multiline />
      <Txt kind="detail">
        {message.length} of {MESSAGE_LENGTH.max} characters. Sent with your app version, {APP_VERSION}.
      </Txt>
      <Button label="Send" busy={formState.isSubmitting} onPress={() => void submit()} />
    </Card>
  );
}

export function SupportScreen() {
  const draft = useNote(ACCOUNT_SCOPE, 'support');
  const { data: tickets, error, refetch } = useOnline(['tickets'], fetchTickets);
  return (
    <Screen title="Support">
      <Page>
        {draft && <TicketForm draft={draft} onSent={() => void refetch()} />}
        <Txt kind="title" role="heading">
          Your messages
        </Txt>
        {!tickets && <Waiting what="Your message list" error={error} refetch={refetch} />}
        {tickets?.length === 0 && <Txt colour="muted">What you send appears here, with our reply.</Txt>}
        {tickets?.map((ticket) => (
          <Card key={ticket.id}>
            <Row>
              <Txt kind="detail" fill>
                {calendarDate(ticket.createdAt)}
              </Txt>
              <Pill {...STATUSES[ticket.status]} />
            </Row>
            <Txt selectable>{ticket.message}</Txt>
            {ticket.reply !== null && (
              <>
                <Txt kind="label" colour="accentText">
                  Our reply
                </Txt>
                <Txt selectable>{ticket.reply}</Txt>
              </>
            )}
          </Card>
        ))}
      </Page>
    </Screen>
  );
}
