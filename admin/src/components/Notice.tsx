import type { ReactNode } from 'react';

export const Notice = ({ children, action }: { children: ReactNode; action?: ReactNode }) => (
  <div className="notice">
    <p>{children}</p>
    {action}
  </div>
);

const PROBLEMS_SHOWN = 20;

export function Problems({ problems }: { problems: readonly string[] }) {
  if (problems.length === 0) return null;
  return (
    <div role="alert" className="notice bad">
      {problems.slice(0, PROBLEMS_SHOWN).map((problem, index) => (
        <p key={index}>{problem}</p>
      ))}
      {problems.length > PROBLEMS_SHOWN && <p>And {problems.length - PROBLEMS_SHOWN} more.</p>}
    </div>
  );
}

export const Failure = ({ error }: { error: Error | null }) => <Problems problems={error ? [error.message] : []} />;
