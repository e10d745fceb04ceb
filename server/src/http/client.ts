import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

/** Who is asking, for limits. An IPv6 subscriber holds a whole /64, which counts as one client. */
export function clientOf({ ip }: FastifyRequest): string {
  return ipaddr.isValid(ip) ? ipaddr.process(ip).toByteArray().slice(0, 8).join('.') : ip;
}
