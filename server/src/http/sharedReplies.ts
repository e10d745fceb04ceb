import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import type { FastifyReply } from 'fastify';

/** A reply that is the same for every user, serialised and compressed once. */
export interface SharedReply {
  etag: string;
  json: Buffer;
  gzipped: Buffer;
}

export function prepareShared(body: unknown): SharedReply {
  const json = Buffer.from(JSON.stringify(body));
  return { etag: `W/"${createHash('sha1').update(json).digest('base64url')}"`, json, gzipped: gzipSync(json) };
}

/** For routes with `compress: false`. */
export function sendShared(reply: FastifyReply, { etag, json, gzipped }: SharedReply): FastifyReply {
  const { headers } = reply.request;
  reply.headers({ etag, 'cache-control': 'private, no-cache', vary: 'accept-encoding, origin' });
  if (headers['if-none-match']?.includes(etag)) return reply.code(304).send();
  reply.type('application/json; charset=utf-8');
  return headers['accept-encoding']?.includes('gzip')
    ? reply.header('content-encoding', 'gzip').send(gzipped)
    : reply.send(json);
}
