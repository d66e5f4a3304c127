let addressCount = 0;

/**
 * Returns a new `X-Forwarded-For` value from the reserved range 198.18.0.0/16. Without one, all test
 * clients would share the server's per-IP sign-in limit.
 */
export function allocateClientAddress(): string {
  addressCount += 1;
  return `198.18.${Math.floor(addressCount / 256) % 256}.${addressCount % 256}`;
}
