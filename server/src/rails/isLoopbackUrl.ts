const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

export function isLoopbackUrl(url: string): boolean {
  return LOOPBACK_HOSTNAMES.includes(new URL(url).hostname);
}
