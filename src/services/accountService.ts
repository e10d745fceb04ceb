import { userSchema } from '@elevenfold/core';
import type { AccountChange } from '@elevenfold/core/api/account';
import type { Client } from '../api/client';

export const fetchAccount = async (api: Client) => userSchema.parse((await api.get('/account')).data);

export const changeAccount = async (api: Client, change: AccountChange) =>
  userSchema.parse((await api.patch('/account', change)).data);

export const eraseAccount = async (api: Client) => void (await api.delete('/account'));
