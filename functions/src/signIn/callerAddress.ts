import ipaddr from 'ipaddr.js';

/** One IPv6 host can use a whole /64, which is four 16-bit groups. */
const IPV6_NETWORK_GROUP_COUNT = 4;

/**
 * Identifies a caller by the last entry of X-Forwarded-For, which Google's front end appends. The
 * caller controls the entries before it. Requests without the header share the address `unknown`.
 */
export function getCallerAddress(forwardedFor: string | undefined): string {
  const lastEntry = forwardedFor?.split(',').at(-1)?.trim() ?? '';
  if (!ipaddr.isValid(lastEntry)) return 'unknown';
  const address = ipaddr.process(lastEntry);
  return address instanceof ipaddr.IPv6
    ? address.parts.slice(0, IPV6_NETWORK_GROUP_COUNT).join(':')
    : address.toString();
}
