import { APP_SITE, buildSite, SANDBOX_SITE } from '../../../dev/buildSite';

/** Runs once before the workers, which inherit its environment. */
export default async function buildSites(): Promise<void> {
  if (!process.env.DEV_PORT) {
    [process.env.APP_DIRECTORY, process.env.SANDBOX_PAGE_DIRECTORY] =
      await Promise.all([buildSite(APP_SITE), buildSite(SANDBOX_SITE)]);
  }
}
