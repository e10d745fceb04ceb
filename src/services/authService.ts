import { signInReplySchema, type Credentials } from '@elevenfold/core/api/auth';
import { providersReplySchema, socialStartReplySchema, type SocialStart } from '@elevenfold/core/api/social';
import { bearer, type Client } from '../api/client';

export const requestCode = async (api: Client, email: string) => void (await api.post('/auth/code', { email }));

export const openSession = async (api: Client, credentials: Credentials) =>
  signInReplySchema.parse((await api.post('/auth/signin', credentials)).data);

export const closeSession = async (api: Client, token: string) =>
  void (await api.post('/auth/signout', {}, { headers: { Authorization: bearer(token) } }));

export const fetchProviders = async (api: Client) =>
  providersReplySchema.parse((await api.get('/auth/social/providers')).data).providers;

export const startSocialSignIn = async (api: Client, start: SocialStart) =>
  socialStartReplySchema.parse((await api.post('/auth/social/start', start)).data).url;
