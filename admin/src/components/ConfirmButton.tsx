import { useId, useRef, type ReactNode } from 'react';

interface Props {
  label: string;
  look?: 'primary' | 'danger' | '';
  disabled?: boolean;
  question: string;
  answer: string;
  onConfirm: () => void;
  /** What will happen. */
  children: ReactNode;
}

/** A button that asks first, for what reaches users or cannot be undone. */
export function ConfirmButton({ label, look = 'primary', disabled, question, answer, onConfirm, children }: Props) {
  const dialog = useRef<HTMLDialogElement>(null);
  const titleId = useId();
  const close = () => dialog.current?.close();
  return (
    <>
      <button
        type="button"
        className={`button ${look}`}
        disabled={disabled}
        onClick={() => dialog.current?.showModal()}
      >
        {label}
      </button>
      <dialog ref={dialog} className="card" aria-labelledby={titleId}>
        <div className="stack">
          <h2 id={titleId}>{question}</h2>
          <p>{children}</p>
          <div className="row even">
            <button type="button" className="button" onClick={close}>
              Cancel
            </button>
            <button
              type="button"
              className={`button ${look || 'danger'}`}
              onClick={() => {
                close();
                onConfirm();
              }}
            >
              {answer}
            </button>
          </div>
        </div>
      </dialog>
    </>
  );
}
