function removeQueryAndFragment(url: string): string {
  return url.replace(/[?#].*$/, '');
}

export function isCheckoutReturnUrl(url: string, returnUrl: string): boolean {
  return removeQueryAndFragment(url) === removeQueryAndFragment(returnUrl);
}
