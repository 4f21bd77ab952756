import { once } from 'node:events';
import { createServer, type AddressInfo, type Server } from 'node:net';
import { LOOPBACK_HOST, type Ports } from './ports';

export async function findFreePorts(): Promise<Ports> {
  // Each listener stays open until all ports are known, so that they differ.
  const listeners: Server[] = [];
  async function reservePort(): Promise<number> {
    const listener = createServer().listen(0, LOOPBACK_HOST);
    listeners.push(listener);
    await once(listener, 'listening');
    return (listener.address() as AddressInfo).port;
  }

  const ports = {
    api: await reservePort(),
    sandbox: await reservePort(),
    app: await reservePort(),
    console: await reservePort(),
  };
  await Promise.all(listeners.map(listener => once(listener.close(), 'close')));
  return ports;
}
