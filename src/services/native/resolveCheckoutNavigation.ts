export type CheckoutNavigation =
  { action: 'load' | 'block' } | { action: 'openApp'; url: string };

/** Schemes that are unencrypted, run code, read local data or re-enter this app. */
const UNSAFE_SCHEMES = new Set([
  'http',
  'about',
  'blob',
  'content',
  'data',
  'file',
  'intent',
  'javascript',
  'orilla',
]);

function getScheme(url: string): string | undefined {
  return /^([a-z][a-z\d+.-]*):/i.exec(url)?.[1]?.toLowerCase();
}

/** Converts `intent://pay#Intent;scheme=bank;end` to `bank://pay`. */
function convertIntentUrl(url: string): string {
  const [target = '', parameters = ''] = url.split('#Intent');
  const scheme = /;scheme=([^;]+)/.exec(parameters)?.[1];
  return scheme ? scheme + target.slice('intent'.length) : url;
}

/**
 * Any https page may load, because card verification redirects to the payer's
 * bank. Other schemes are links to a bank's app.
 */
export function resolveCheckoutNavigation(
  url: string,
  checkoutUrl: string,
): CheckoutNavigation {
  const scheme = getScheme(url);
  const isCheckoutOrigin = url.startsWith(`${new URL(checkoutUrl).origin}/`);
  if (scheme === 'https' || scheme === 'about' || isCheckoutOrigin) {
    return { action: 'load' };
  }

  const appUrl = scheme === 'intent' ? convertIntentUrl(url) : url;
  const appScheme = getScheme(appUrl);
  return appScheme && !UNSAFE_SCHEMES.has(appScheme)
    ? { action: 'openApp', url: appUrl }
    : { action: 'block' };
}
