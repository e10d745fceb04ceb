import { userSchema } from '@elevenfold/core';
import { signInReplySchema, type Credentials } from '@elevenfold/core/api/auth';
import { endSession, startSession } from '../state/session';
import { client, replyOf } from './client';

export const requestCode = (email: string) => client.post('/auth/code', { email });

export const signIn = async (credentials: Credentials) =>
  startSession((await replyOf(signInReplySchema, client.post('/auth/signin?client=staff', credentials))).token);

export const signOut = () => client.post('/auth/signout', {}).then(() => endSession({ expired: false }));

export const fetchAccount = () => replyOf(userSchema, client.get('/account'));
