import { ticketAnswerSchema, type InboxTicket } from '@elevenfold/core/api/staff';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { answerTicket, closeTicket } from '../api/editors';
import { ConfirmButton } from '../components/ConfirmButton';
import { Field } from '../components/Field';
import { Form } from '../components/Form';
import { Failure } from '../components/Notice';
import { useDraft } from '../state/drafts';
import { queries } from '../state/queries';
import { showToast } from '../state/toast';
import { fromNow, zonedTime } from '../time';

export function TicketCard({ ticket }: { ticket: InboxTicket }) {
  const { id, status, reply } = ticket;
  const [draft, setDraft] = useDraft<string | null>(`answer/${id}`, null);
  const [fault, setFault] = useState<string>();
  const saving = useMutation({
    mutationFn: (answer: string | null): Promise<unknown> => (answer ? answerTicket(id, answer) : closeTicket(id)),
    async onSuccess(_, answer) {
      await queries.invalidateQueries({ queryKey: ['inbox'], refetchType: 'all' });
      if (answer) setDraft(null);
      showToast(answer ? 'Answer sent' : 'Ticket closed');
    },
  });
  const writing = status === 'open' || draft !== null;

  function send() {
    const { data, error } = ticketAnswerSchema.safeParse({ reply: draft ?? '' });
    setFault(error?.issues[0]?.message);
    if (data) saving.mutate(data.reply);
  }

  return (
    <article className="card" aria-label={`Ticket from ${ticket.displayName}`}>
      <Form onSubmit={send}>
        <div>
          <div className="row spread">
            <h2>{ticket.displayName}</h2>
            {ticket.isPrime && <span className="badge gold">Prime</span>}
          </div>
          <p className="detail" title={zonedTime(ticket.createdAt)}>
            Sent {fromNow(ticket.createdAt)} · App {ticket.appVersion}
          </p>
        </div>
        <p className="message" dir="auto">
          {ticket.message}
        </p>
        {reply && (
          <blockquote className="message" dir="auto">
            {reply}
          </blockquote>
        )}
        {writing && (
          <Field label="Your answer" error={fault}>
            {(field) => (
              <textarea {...field} rows={3} value={draft ?? ''} onChange={({ target }) => setDraft(target.value)} />
            )}
          </Field>
        )}
        <Failure error={saving.error} />
        <fieldset className="row even" disabled={saving.isPending}>
          {status === 'open' && (
            <ConfirmButton
              label="Close ticket"
              look=""
              question="Close without an answer?"
              answer="Yes, close"
              onConfirm={() => saving.mutate(null)}
            >
              Its writer will see it closed, with no reply. You can still answer it later.
            </ConfirmButton>
          )}
          {status === 'answered' && (
            <button type="button" className="button" onClick={() => saving.mutate(null)}>
              Close ticket
            </button>
          )}
          {writing && <button className="button primary">Send answer</button>}
          {!writing && (
            <button type="button" className="button" onClick={() => setDraft(reply ?? '')}>
              {reply ? 'Edit answer' : 'Answer'}
            </button>
          )}
        </fieldset>
      </Form>
    </article>
  );
}
