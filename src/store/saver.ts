import { isFinished, sortedBy } from '@elevenfold/core';
import type { StoreApi } from 'zustand/vanilla';
import type { Base } from './base';
import type { Book } from './book';
import { encodeBook } from './bookRow';
import { coalesce } from './coalesce';
import { KEYS } from './disk';
import type { FixtureStore } from './fixtureStore';
import { BLANK_SPINE, isIrreplaceable, type Shelf, type Spine } from './shelf';

export type LibraryState = Omit<Shelf, 'unsettled'> & { books: Record<string, Book> };

// Android gives the app 6 MB in all, and squads need their share.
const ROOM_FOR_BOOKS = 3_000_000;
const RETRY_MS = 5000;

/** Writes changed books to the device, makes room when it must, and keeps trying while the device is full. */
export function createSaver(
  { disk, status }: Base,
  fixtures: FixtureStore,
  userId: string,
  state: StoreApi<LibraryState>,
) {
  const unsaved = new Set<string>();
  let retry: ReturnType<typeof setTimeout> | undefined;
  let closed = false;

  const amendSpine = (scope: string, change: Partial<Spine>) =>
    state.setState(({ spines }) => ({
      spines: { ...spines, [scope]: { ...(spines[scope] ?? BLANK_SPINE), ...change } },
    }));

  async function drop(scope: string): Promise<void> {
    await disk.remove(KEYS.scope(userId, scope));
    amendSpine(scope, state.getState().books[scope] && !closed ? { size: 0 } : { size: 0, cursor: 0 });
  }

  /** Drops the oldest finished match that the server has whole. False when there is none. */
  async function makeRoom(): Promise<boolean> {
    const { spines } = state.getState();
    const spare = Object.values(fixtures.state.getState().matches).filter((match) => {
      const spine = spines[match.id];
      return spine && spine.size > 0 && isFinished(match) && !isIrreplaceable(spine) && !unsaved.has(match.id);
    });
    const [oldest] = sortedBy(spare, (match) => Date.parse(match.startsAt));
    if (oldest) await drop(oldest.id);
    return oldest !== undefined;
  }

  async function write(key: string, text: () => string): Promise<void> {
    try {
      await disk.storage.setItem(key, text());
    } catch (error) {
      if (!(await makeRoom())) throw error;
      await write(key, text);
    }
  }

  const writeShelf = () =>
    write(KEYS.shelf(userId), () => {
      const { books, ...shelf } = state.getState();
      return JSON.stringify({ ...shelf, unsettled: [...unsaved] } satisfies Shelf);
    });

  async function writeBook(scope: string, book: Book): Promise<void> {
    const text = encodeBook(book);
    await write(KEYS.inScope(userId, scope, 'book'), () => text);
    amendSpine(scope, { size: text.length });
    if (state.getState().books[scope] === book) unsaved.delete(scope);
  }

  const usedRoom = () => Object.values(state.getState().spines).reduce((sum, { size }) => sum + size, 0);

  const flush = coalesce(async () => {
    clearTimeout(retry);
    if (closed) return;
    try {
      // The shelf goes first and names these books, so that a kill halfway cannot hide their unsynced work.
      const due = Object.entries(state.getState().books).filter(([scope]) => unsaved.has(scope));
      if (due.length > 0) await writeShelf();
      for (const [scope, book] of due) await writeBook(scope, book);
      while (usedRoom() > ROOM_FOR_BOOKS && (await makeRoom()));
      await fixtures.prune((matchId) => Boolean(state.getState().spines[matchId]?.size));
      await writeShelf();
      status.setState({ saveFailed: false });
    } catch {
      status.setState({ saveFailed: true });
      retry = setTimeout(() => void flush(), RETRY_MS);
    }
  });

  return {
    flush,
    /** Stores the shelf, and the book of `scope` if one is named. */
    save(scope?: string): void {
      if (scope) unsaved.add(scope);
      void flush();
    },
    /** Stops writing, and leaves on the device everything, only the books with unsynced work, or nothing. */
    close: async (keep: 'all' | 'unsynced' | 'nothing'): Promise<void> => {
      await flush();
      closed = true;
      await flush();
      status.setState({ saveFailed: false });
      if (keep === 'nothing') await disk.remove(KEYS.user(userId));
      if (keep !== 'unsynced') return;
      for (const [scope, spine] of Object.entries(state.getState().spines))
        if (!isIrreplaceable(spine)) await drop(scope);
      await writeShelf().catch(() => {});
    },
  };
}
