import {
  APP_SITE,
  buildSite,
  CONSOLE_SITE,
  SANDBOX_SITE,
} from '../../../dev/buildSite';

/** Runs once before the workers, which inherit its environment. */
export default async function buildSites(): Promise<void> {
  if (!process.env.DEV_PORT) {
    [
      process.env.APP_DIRECTORY,
      process.env.CONSOLE_DIRECTORY,
      process.env.SANDBOX_PAGE_DIRECTORY,
    ] = await Promise.all(
      [APP_SITE, CONSOLE_SITE, SANDBOX_SITE].map(buildSite),
    );
  }
}
