import { useId, type ReactNode } from 'react';

interface Props {
  label: string;
  hint?: string;
  error?: string;
  children: (control: { id: string; 'aria-describedby'?: string; 'aria-invalid': boolean }) => ReactNode;
}

/** A control with its label above it, and its error or hint below. */
export function Field({ label, hint, error, children }: Props) {
  const id = useId();
  const remark = error ?? hint;
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      {children({ id, 'aria-describedby': remark && `${id}-remark`, 'aria-invalid': Boolean(error) })}
      {remark && (
        <p id={`${id}-remark`} className={error ? 'error' : 'detail'}>
          {remark}
        </p>
      )}
    </div>
  );
}

type SelectProps = Omit<Props, 'children'> & {
  value: string | number;
  onChange: (value: string) => void;
  children: ReactNode;
};

export const SelectField = ({ value, onChange, children, ...field }: SelectProps) => (
  <Field {...field}>
    {(control) => (
      <select {...control} value={value} onChange={({ target }) => onChange(target.value)}>
        {children}
      </select>
    )}
  </Field>
);
