import { obtain } from '@elevenfold/core';
import type { PushReply } from '@elevenfold/core/api/sync';
import { keyOf, mergeChanges, type Change, type RecordKind, type RecordOf } from '@elevenfold/core/sync';

/** A record on the device, and where it stands with the server. */
export interface Entry {
  change: Change;
  /** It waits to be sent. The pending entries are the sync queue. */
  pending: boolean;
  /** Why the server refused it. */
  refusal: string | null;
}

/** One scope's records: a match's strategies and teams, or the account's settings and presets. */
export interface Book {
  entries: ReadonlyMap<string, Entry>;
  /** The server's version up to which this book is complete. */
  cursor: number;
}

export const EMPTY_BOOK: Book = { entries: new Map(), cursor: 0 };

const synced = (change: Change): Entry => ({ change, pending: false, refusal: null });

const lists = new WeakMap<Book['entries'], Map<RecordKind, Change['record'][]>>();

/** A book's records of one kind, without the deleted ones. The same book gives the same list. */
export const liveRecords = <Kind extends RecordKind>({ entries }: Book, kind: Kind) =>
  obtain(
    obtain(lists, entries, () => new Map<RecordKind, Change['record'][]>()),
    kind,
    () =>
      [...entries.values()]
        .filter(({ change }) => change.kind === kind && !change.record.deleted)
        .map(({ change }) => change.record),
  ) as RecordOf<Kind>[];

export const entriesWhere = (book: Book, wanted: (entry: Entry) => unknown): Entry[] =>
  [...book.entries.values()].filter(wanted);

function withEntries(book: Book, changed: readonly Entry[]): Book {
  if (changed.length === 0) return book;
  const entries = new Map(book.entries);
  for (const entry of changed) entries.set(keyOf(entry.change), entry);
  return { ...book, entries };
}

export const withEdits = (book: Book, changes: readonly Change[]): Book =>
  withEntries(
    book,
    changes.map((change) => ({ change, pending: true, refusal: null })),
  );

/** The server's version replaces ours, unless ours holds work that the server does not have. */
function received(held: Entry | undefined, change: Change): Entry {
  if (!held?.pending && !held?.refusal) return synced(change);
  const merged = mergeChanges(change, held.change);
  return merged === change ? synced(change) : { ...held, change: merged };
}

export const withPulled = (book: Book, changes: readonly Change[], cursor: number): Book => ({
  ...withEntries(
    book,
    changes.map((change) => received(book.entries.get(keyOf(change)), change)),
  ),
  cursor,
});

/** Settles what was sent. A record that was edited again while its request was under way stays in the queue. */
export function withPushReply(
  book: Book,
  sent: readonly Change[],
  reply: Omit<PushReply, 'changes'> & { changes: Change[] },
): Book {
  const untouched = new Set(sent.filter((change) => book.entries.get(keyOf(change))?.change === change).map(keyOf));
  const stored = reply.changes.map((change) =>
    untouched.has(keyOf(change)) ? synced(change) : received(book.entries.get(keyOf(change)), change),
  );
  const refused = reply.refused.flatMap(({ index, message }) => {
    const change = sent[index];
    return change && untouched.has(keyOf(change)) ? { change, pending: false, refusal: message } : [];
  });
  const cursor = reply.advanced.find(({ from }) => from === book.cursor)?.to ?? book.cursor;
  return { ...withEntries(book, [...stored, ...refused]), cursor };
}

/** Drops refused records. The book is then fetched anew, which brings back the server's versions. */
export const withoutRefused = (book: Book): Book => ({
  entries: new Map([...book.entries].filter(([, entry]) => !entry.refusal)),
  cursor: 0,
});
