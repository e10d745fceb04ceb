import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import Fastify, { LogController, type FastifyBaseLogger } from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import manifest from '../package.json' with { type: 'json' };
import { accountRoutes } from './account/routes';
import { alertRoutes } from './alerts/routes';
import { guardRoutes } from './auth/guard';
import { authRoutes } from './auth/routes';
import type { Context } from './context';
import type { Api } from './http/api';
import { answerErrors } from './http/errors';
import { BODY_LIMIT, limitRequests } from './http/limits';
import { matchRoutes } from './matches/routes';
import { policyRoutes } from './pages/policyRoutes';
import { statusRoutes } from './pages/statusRoutes';
import { serveStaffSite } from './pages/staffSite';
import { STAFF_SITE_FOLDER } from './paths';
import { primeRoutes } from './prime/routes';
import { resultRoutes } from './results/routes';
import { socialRoutes } from './social/routes';
import { staffRoutes } from './staff/routes';
import { supportRoutes } from './support/routes';
import { syncRoutes } from './sync/routes';

const RESOURCES = [
  statusRoutes,
  policyRoutes,
  authRoutes,
  socialRoutes,
  accountRoutes,
  matchRoutes,
  syncRoutes,
  resultRoutes,
  alertRoutes,
  primeRoutes,
  supportRoutes,
  staffRoutes,
];

/** A Fastify instance that speaks our schemas and our errors, with no routes yet. */
export function createApi(loggerInstance: FastifyBaseLogger, trustedProxies: string[] = []): Api {
  const api: Api = Fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    bodyLimit: BODY_LIMIT,
    requestTimeout: 60_000,
  }).withTypeProvider();
  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  answerErrors(api);
  return api;
}

export async function buildServer(api: Api, context: Context): Promise<Api> {
  // TLS ends at the proxy in front, which also decides whether plain HTTP is upgraded.
  await api.register(helmet, { contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } });
  await api.register(compress, { encodings: ['gzip'], zlibOptions: { level: 3 }, globalDecompression: false });
  await api.register(swagger, {
    openapi: {
      info: { title: 'Elevenfold API', version: manifest.version },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (input) => {
      const { schema, url } = jsonSchemaTransform(input);
      return { url, schema: { ...schema, security: input.route.config?.public ? [] : [{ session: [] }] } };
    },
  });
  api.addHook('onRequest', async (_, reply) => void reply.header('cache-control', 'no-store'));
  api.addHook('onResponse', async ({ method, routeOptions, log }, { statusCode, elapsedTime }) =>
    log.debug({ route: `${method} ${routeOptions.url}`, statusCode, ms: Math.round(elapsedTime) }, 'Answered'),
  );
  guardRoutes(api, context);
  await limitRequests(api);

  for (const addRoutes of RESOURCES) addRoutes(api, context);
  await serveStaffSite(api, STAFF_SITE_FOLDER);
  return api;
}
