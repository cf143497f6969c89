import { isIPv4 } from 'node:net';
import ipaddr from 'ipaddr.js';

// One subscriber is given a whole /64, and can call from any address in it.
const NETWORK_GROUPS = 4;
// Some load balancers forward the port too, which differs with each connection.
const WITH_PORT = /^(?:\[(.+)\]|([\d.]+)):\d+$/;

/** Whom a per-client limit counts. Fastify reads X-Forwarded-For only from TRUST_PROXY. */
export function clientNetwork({ ip }: { ip: string }): string {
  if (isIPv4(ip)) return ip;
  const host = ip.replace(WITH_PORT, '$1$2');
  if (!ipaddr.isValid(host)) return 'unknown';
  const address = ipaddr.process(host);
  return address instanceof ipaddr.IPv6
    ? address.parts.slice(0, NETWORK_GROUPS).join(':')
    : address.toString();
}
