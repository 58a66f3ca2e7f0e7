import type { IncomingHttpHeaders } from 'node:http';

import ipaddr from 'ipaddr.js';

/** A subscriber is assigned a whole /64 network, which is four 16-bit parts. */
const IPV6_NETWORK_PART_COUNT = 4;

/**
 * The caller's IPv4 address or IPv6 network. Google's front end appends the peer's address to
 * X-Forwarded-For, so the last entry is the only one that the client cannot set.
 */
export function getCallerAddress({ headers }: { headers: IncomingHttpHeaders }): string {
  const lastEntry = String(headers['x-forwarded-for']).split(',').at(-1) ?? '';
  const address = ipaddr.process(lastEntry.trim());
  return address instanceof ipaddr.IPv6
    ? address.parts.slice(0, IPV6_NETWORK_PART_COUNT).join(':')
    : address.toString();
}
