import { socialReturnSchema } from '@elevenfold/core/api/social';
import { useMutation } from '@tanstack/react-query';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import * as Linking from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Button } from '../../components/Button';
import { useApp } from '../../context/AppContext';
import { useOnline } from '../../hooks/useOnline';
import { fetchProviders, startSocialSignIn } from '../../services/authService';
import { useUnavailable } from './useUnavailable';

/** A button for each provider that the server has set up. */
export function SocialButtons() {
  const { api, sessions } = useApp();
  const { data: providers = [] } = useOnline(['providers'], fetchProviders);

  async function signInWith(providerId: string): Promise<void> {
    // The token that comes back is useless without this secret, so another app that catches the link gains nothing.
    const secret = randomUUID() + randomUUID();
    const secretHash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, secret);
    const returnUrl = Linking.createURL('signin');
    const result = await openAuthSessionAsync(
      await startSocialSignIn(api, { providerId, secretHash, returnUrl }),
      returnUrl,
    );
    if (result.type !== 'success') return;
    const returned = socialReturnSchema.parse(Linking.parse(result.url).queryParams);
    if ('socialToken' in returned) await sessions.signIn({ ...returned, secret });
    else if (returned.error !== 'cancelled') throw new Error('The provider refused the sign-in');
  }

  const { mutate, isPending } = useMutation({ mutationFn: signInWith, onError: useUnavailable() });
  return providers.map(({ id, name }) => (
    <Button key={id} look="secondary" label={`Continue with ${name}`} disabled={isPending} onPress={() => mutate(id)} />
  ));
}
