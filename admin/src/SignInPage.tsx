import { CODE_MINUTES, codeCredentialsSchema, codeRequestSchema } from '@elevenfold/core/api/auth';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import mark from '../../assets/mark.svg';
import { requestCode, signIn } from './api/account';
import { Field } from './components/Field';
import { Form } from './components/Form';
import { Failure, Notice } from './components/Notice';
import { useDraft } from './state/drafts';
import { session } from './state/session';
import { useStore } from './state/store';

function AddressStep({ onSent }: { onSent: (email: string) => void }) {
  const { register, handleSubmit, formState } = useForm({ resolver: zodResolver(codeRequestSchema) });
  const sending = useMutation({ mutationFn: requestCode, onSuccess: (_, email) => onSent(email) });
  return (
    <Form onSubmit={handleSubmit(({ email }) => sending.mutate(email))}>
      <Field label="E-mail address" error={formState.errors.email?.message}>
        {(field) => <input {...field} {...register('email')} type="email" autoComplete="email" />}
      </Field>
      <Failure error={sending.error} />
      <button className="button primary" disabled={sending.isPending}>
        {sending.isPending ? 'Sending…' : 'Send code'}
      </button>
    </Form>
  );
}

function CodeStep({ email, onDone }: { email: string; onDone: () => void }) {
  const { register, handleSubmit, formState } = useForm({
    resolver: zodResolver(codeCredentialsSchema),
    defaultValues: { email },
  });
  const entering = useMutation({ mutationFn: signIn, onSuccess: onDone });
  const resending = useMutation({ mutationFn: requestCode, onMutate: entering.reset });
  return (
    <Form onSubmit={handleSubmit((credentials) => entering.mutate(credentials))}>
      <p role="status">
        We sent {resending.isSuccess ? 'a new' : 'a'} code to <b>{email}</b>. It works for {CODE_MINUTES} minutes.
      </p>
      <Field label="6-digit code" error={formState.errors.code?.message}>
        {(field) => (
          <input {...field} {...register('code')} inputMode="numeric" autoComplete="one-time-code" autoFocus />
        )}
      </Field>
      <Failure error={entering.error ?? resending.error} />
      <button className="button primary" disabled={entering.isPending}>
        Sign in
      </button>
      <div className="row spread">
        <button type="button" className="link" disabled={resending.isPending} onClick={() => resending.mutate(email)}>
          Send a new code
        </button>
        <button type="button" className="link" onClick={onDone}>
          Change address
        </button>
      </div>
    </Form>
  );
}

export function SignInPage() {
  // A phone may reload the page while its owner reads the e-mail.
  const [email, setEmail] = useDraft('sign-in', '');
  const { expired } = useStore(session);
  return (
    <main className="gate">
      <img src={mark} alt="" width={84} height={84} />
      <h1>Elevenfold</h1>
      <p className="tagline">Match desk and editors’ page</p>
      <div className="card stack">
        {expired && <Notice>Your session ended. Sign in again, and your unsaved work will still be there.</Notice>}
        {email ? <CodeStep email={email} onDone={() => setEmail('')} /> : <AddressStep onSent={setEmail} />}
      </div>
    </main>
  );
}
