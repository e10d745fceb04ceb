import type { ReactNode } from 'react';
import { ConfirmButton } from './ConfirmButton';
import { Failure } from './Notice';

/** Keeps a page's main action, and the reason why it failed, within a thumb's reach. */
export const ActionBar = ({
  status,
  error,
  children,
}: {
  status?: string;
  error: Error | null;
  children: ReactNode;
}) => (
  <div className="action-bar">
    <Failure error={error} />
    {status && <p aria-live="polite">{status}</p>}
    <div className="row">{children}</div>
  </div>
);

export const DiscardButton = ({ onDiscard }: { onDiscard: () => void }) => (
  <ConfirmButton
    label="Discard"
    look=""
    question="Discard your unsaved changes?"
    answer="Yes, discard"
    onConfirm={onDiscard}
  >
    The page goes back to what is saved.
  </ConfirmButton>
);
