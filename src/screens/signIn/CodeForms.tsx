import { CODE_MINUTES, codeCredentialsSchema, codeRequestSchema } from '@elevenfold/core/api/auth';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { hasCode } from '../../api/client';
import { Button } from '../../components/Button';
import { Field } from '../../components/Input';
import { Row } from '../../components/Layout';
import { Txt } from '../../components/Txt';
import { useApp } from '../../context/AppContext';
import { messageOf, useToast } from '../../hooks/useToast';
import { requestCode } from '../../services/authService';
import { useUnavailable } from './useUnavailable';

/** Every refusal gets the toast. What the user can put right also goes beside the field. */
function useRefusal(showInField: (message: string) => void) {
  const unavailable = useUnavailable();
  return (error: unknown) => {
    if (hasCode(error, 'wrong_code') || hasCode(error, 'too_frequent')) showInField(messageOf(error));
    unavailable();
  };
}

export function AddressForm({ email, onSent }: { email: string; onSent: (email: string) => void }) {
  const { api } = useApp();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email },
  });
  const refuse = useRefusal((message) => setError('email', { message }));
  const submit = () =>
    void handleSubmit((form) => requestCode(api, form.email).then(() => onSent(form.email), refuse))();
  return (
    <>
      <Field
        control={control}
        name="email"
        label="E-mail address"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      <Button label="Send code" busy={formState.isSubmitting} onPress={submit} />
    </>
  );
}

export function CodeForm({ email, onBack }: { email: string; onBack: () => void }) {
  const { api, sessions } = useApp();
  const { toast } = useToast();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(codeCredentialsSchema),
    defaultValues: { email, code: '' },
  });
  const refuse = useRefusal((message) => setError('code', { message }));
  const submit = () => void handleSubmit((credentials) => sessions.signIn(credentials).catch(refuse))();
  const resend = useMutation({
    mutationFn: () => requestCode(api, email),
    onSuccess: () => toast('We sent a new code'),
    onError: refuse,
  });
  return (
    <>
      <Txt colour="muted">
        We sent a code to <Txt kind="label">{email}</Txt>. It works for {CODE_MINUTES} minutes.
      </Txt>
      <Field
        control={control}
        name="code"
        label="6-digit code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={submit}
      />
      <Button label="Sign in" busy={formState.isSubmitting} onPress={submit} />
      <Row wrap gap="none">
        <Button grow look="link" label="Send again" busy={resend.isPending} onPress={() => resend.mutate()} />
        <Button grow look="link" label="Change address" onPress={onBack} />
      </Row>
    </>
  );
}
