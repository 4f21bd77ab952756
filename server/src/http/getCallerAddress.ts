import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';

const IPV6_SUBNET_BITS = 64;

/** The IP address that rate limits count. One IPv6 subscriber controls a whole subnet. */
export function getCallerAddress(request: FastifyRequest): string {
  return normalizeIP(request.ip, IPV6_SUBNET_BITS);
}
