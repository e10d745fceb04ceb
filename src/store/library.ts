import { obtain } from '@elevenfold/core';
import type { Holding } from '@elevenfold/core/api/sync';
import { ACCOUNT_SCOPE } from '@elevenfold/core/sync';
import { createStore } from 'zustand/vanilla';
import type { Base } from './base';
import { EMPTY_BOOK, type Book } from './book';
import { decodeBook } from './bookRow';
import { KEYS } from './disk';
import type { FixtureStore } from './fixtureStore';
import { createSaver, type LibraryState } from './saver';
import { BLANK_SPINE, shelfSchema, spineOf } from './shelf';

/** One user's books on this device. Each is read from storage when it is first needed. */
export async function openLibrary(base: Base, fixtures: FixtureStore, userId: string, offeredLetter: string) {
  const { disk, status } = base;
  const shelf = await disk.read(KEYS.shelf(userId), shelfSchema);
  // A device that signs in again keeps its letter, so that its labels go on as they were.
  const deviceLetter = shelf?.deviceLetter ?? offeredLetter;
  const state = createStore<LibraryState>(() => ({
    deviceLetter,
    since: shelf?.since ?? 0,
    spines: shelf?.spines ?? {},
    books: {},
  }));
  const saver = createSaver(base, fixtures, userId, state);

  const show = (scope: string, book: Book) =>
    state.setState(({ books, spines }) => ({
      books: { ...books, [scope]: book },
      spines: { ...spines, [scope]: spineOf(book, spines[scope] ?? BLANK_SPINE, deviceLetter) },
    }));

  async function read(scope: string): Promise<void> {
    const text = await disk.storage.getItem(KEYS.inScope(userId, scope, 'book'));
    const { book, damaged } = text === null ? { book: EMPTY_BOOK, damaged: false } : decodeBook(text, userId, scope);
    show(scope, book);
    if (!damaged) return;
    status.setState({ damaged });
    saver.save(scope);
  }

  const opening = new Map<string, Promise<void>>();
  const open = async (scope: string): Promise<void> => {
    if (!state.getState().books[scope])
      await obtain(opening, scope, () => read(scope).finally(() => opening.delete(scope)));
  };

  function bookOf(scope: string): Book {
    const book = state.getState().books[scope];
    if (!book) throw new Error('A book is used before it is open');
    return book;
  }

  // Without a shelf, only the books themselves can tell which of them hold unsynced work.
  const stored = async () =>
    (await disk.keysUnder(KEYS.user(userId))).flatMap((key) => /([^/]+)\/book$/.exec(key)?.[1] ?? []);
  await Promise.all([ACCOUNT_SCOPE, ...(shelf?.unsettled ?? (await stored()))].map(open));

  return {
    userId,
    state,
    open,
    bookOf,
    flush: saver.flush,
    close: saver.close,

    /** Shows the change at once, and stores it. */
    change(scope: string, update: (book: Book) => Book): void {
      show(scope, update(bookOf(scope)));
      saver.save(scope);
    },

    /** Takes in what the server says it holds. A book with unsynced work keeps its own counts. */
    learn(holdings: readonly Holding[]): void {
      if (holdings.length === 0) return;
      state.setState(({ spines, since }) => {
        const learnt = holdings.map(({ scope, version, ...counts }) => {
          const spine = spines[scope] ?? BLANK_SPINE;
          return [scope, { ...spine, version, ...(spine.pending + spine.refused === 0 && counts) }] as const;
        });
        return {
          spines: { ...spines, ...Object.fromEntries(learnt) },
          since: Math.max(since, ...holdings.map(({ version }) => version)),
        };
      });
      saver.save();
    },
  };
}

export type Library = Awaited<ReturnType<typeof openLibrary>>;
