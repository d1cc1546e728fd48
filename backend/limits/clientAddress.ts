import type { IncomingMessage } from 'node:http';
import ipaddr from 'ipaddr.js';
import proxyAddr from 'proxy-addr';

/** One IPv6 subscriber controls a whole /64, which is four 16-bit groups. */
const IPV6_PREFIX_GROUP_COUNT = 4;

/** The result reads `X-Forwarded-For` only as far as `trustedProxies` wrote it. */
export function createAddressResolver(
  trustedProxies: string[],
): (request: IncomingMessage) => string {
  const isTrustedProxy = proxyAddr.compile(trustedProxies);
  return request => {
    const text = proxyAddr(request, isTrustedProxy);
    if (!ipaddr.isValid(text)) {
      return 'unknown';
    }
    const address = ipaddr.process(text);
    return address instanceof ipaddr.IPv6
      ? address.parts.slice(0, IPV6_PREFIX_GROUP_COUNT).join(':')
      : address.toString();
  };
}
