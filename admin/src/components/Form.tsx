import type { ReactNode } from 'react';

export const Form = ({ onSubmit, children }: { onSubmit: () => unknown; children: ReactNode }) => (
  <form
    noValidate
    className="stack"
    onSubmit={(event) => {
      event.preventDefault();
      onSubmit();
    }}
  >
    {children}
  </form>
);
