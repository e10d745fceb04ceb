import { INBOX_PAGE } from '@elevenfold/core/api/staff';
import { TICKET_STATUSES, type Ticket } from '@elevenfold/core/api/support';
import { useInfiniteQuery } from '@tanstack/react-query';
import { fetchInbox } from '../api/editors';
import { EmptyCard } from '../components/EmptyCard';
import { Loaded, ShowMore, onceEach } from '../components/Loaded';
import { Tabs } from '../components/Tabs';
import { TicketCard } from './TicketCard';

const STATUS_NAMES = { open: 'Open', answered: 'Answered', closed: 'Closed' };

const WHEN_EMPTY = {
  open: 'Nobody is waiting. Messages from the app’s Support form arrive here.',
  answered: 'A ticket moves here when you answer it. Its writer reads the answer in the app.',
  closed: 'Close a ticket when there is nothing more to do.',
};

export const useInbox = (status: Ticket['status']) =>
  useInfiniteQuery({
    queryKey: ['inbox', status],
    queryFn: ({ pageParam: offset }) => fetchInbox({ status, offset }),
    initialPageParam: 0,
    getNextPageParam: ({ counts }, _, offset) => (offset + INBOX_PAGE < counts[status] ? offset + INBOX_PAGE : null),
  });

export function Inbox({ status: wanted }: { status?: string }) {
  const status = TICKET_STATUSES.find((known) => known === wanted) ?? 'open';
  const inbox = useInbox(status);
  const tickets = onceEach(inbox.data?.pages.flatMap((page) => page.tickets) ?? []);
  return (
    <>
      <Tabs
        label="Tickets"
        look="pills"
        base="/editors/inbox"
        names={STATUS_NAMES}
        current={status}
        counts={inbox.data?.pages[0]?.counts}
      />
      <Loaded query={inbox}>
        {() =>
          tickets.length > 0 ? (
            <div className="columns">
              {tickets.map((ticket) => (
                <TicketCard key={ticket.id} ticket={ticket} />
              ))}
            </div>
          ) : (
            <EmptyCard icon="inbox" title={`No ${status} tickets`}>
              <p>{WHEN_EMPTY[status]}</p>
            </EmptyCard>
          )
        }
      </Loaded>
      <ShowMore query={inbox} />
    </>
  );
}
