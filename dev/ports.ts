import { CONSOLE_PATH } from '@orilla/contract/staff/auth';

export const LOOPBACK_HOST = '127.0.0.1';
export const DEFAULT_API_PORT = 4000;

export interface Ports {
  api: number;
  sandbox: number;
  app: number;
  console: number;
}

export type Urls = Record<keyof Ports, string>;

export function getPorts(apiPort: number): Ports {
  return {
    api: apiPort,
    sandbox: apiPort + 1,
    app: apiPort + 2,
    console: apiPort + 3,
  };
}

export function getUrls(ports: Ports): Urls {
  const getUrl = (port: number): string => `http://${LOOPBACK_HOST}:${port}`;
  return {
    api: getUrl(ports.api),
    sandbox: getUrl(ports.sandbox),
    app: getUrl(ports.app),
    console: `${getUrl(ports.console)}${CONSOLE_PATH}/`,
  };
}
