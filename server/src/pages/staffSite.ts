import serveFiles from '@fastify/static';
import type { Api } from '../http/api';

/** The staff site's files hold no data, so anyone may load them. Its routes under /staff are what is guarded. */
export async function serveStaffSite(api: Api, root: string): Promise<void> {
  await api.register(async (site) => {
    site.addHook('onRoute', (route) => {
      route.config = { ...route.config, public: true };
    });
    await site.register(serveFiles, { root, prefix: '/admin', redirect: true });
  });
}
