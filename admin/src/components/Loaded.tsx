import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { EmptyCard } from './EmptyCard';
import { Notice } from './Notice';

interface Props<Data> {
  query: { data: Data | undefined; error: Error | null; isFetching: boolean; refetch: () => Promise<unknown> };
  children: (data: Data) => ReactNode;
}

/** What has loaded stays on the page when a later refresh fails, along with any work on it. */
export function Loaded<Data>({ query: { data, error, isFetching, refetch }, children }: Props<Data>) {
  const retry = (
    <button type="button" className="button" disabled={isFetching} onClick={() => void refetch()}>
      Try again
    </button>
  );
  if (data !== undefined)
    return (
      <>
        {error && <Notice action={retry}>This may be out of date. {error.message}</Notice>}
        {children(data)}
      </>
    );
  if (error)
    return (
      <EmptyCard icon="warning" title="This did not load">
        <p role="alert">{error.message}</p>
        {retry}
      </EmptyCard>
    );
  return (
    <div role="status" aria-label="Loading" className="stack">
      <div className="card skeleton" />
      <div className="card skeleton" />
      <div className="card skeleton" />
    </div>
  );
}

export const ShowMore = ({ query }: { query: UseInfiniteQueryResult }) =>
  query.hasNextPage && (
    <button
      type="button"
      className="button"
      disabled={query.isFetchingNextPage}
      onClick={() => void query.fetchNextPage()}
    >
      Show more
    </button>
  );

/** The rows of all pages. One that moved down while they loaded is shown once. */
export const onceEach = <Row extends { id: string }>(rows: Row[]): Row[] => [
  ...new Map(rows.map((row) => [row.id, row])).values(),
];
