import type { Api } from '@elevenfold/server/http/api';
import cors from '@fastify/cors';

/** Where the API listens, and where the app that calls it is served. */
export interface Addresses {
  host: string;
  apiPort: number;
  appPort: number;
}

export const apiUrlOf = ({ host, apiPort }: Addresses) => `http://${host}:${apiPort}`;
export const appUrlOf = ({ host, appPort }: Addresses) => `http://${host}:${appPort}`;
export const appOriginsOf = (addresses: Addresses) => [
  appUrlOf(addresses),
  appUrlOf({ ...addresses, host: 'localhost' }),
];

/** A phone needs no leave to call the API. The app's browser build, on its own port, does. */
export async function admitBrowserApp(api: Api, addresses: Addresses): Promise<void> {
  await api.register(cors, {
    origin: appOriginsOf(addresses),
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: 600,
  });
  // Social sign-in passes through the API in a pop-up, which must keep its link to the app's window.
  api.addHook('onSend', async (_, reply) => reply.raw.removeHeader('cross-origin-opener-policy'));
}
