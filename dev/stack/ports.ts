import {once} from 'node:events';
import {createServer, type AddressInfo, type Server} from 'node:net';
import {LOOPBACK_HOST} from '../stackSettings';

const listenOnPort = async (port: number): Promise<Server> => {
  const server = createServer().listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  return server;
};

const closeServer = (server: Server) => once(server.close(), 'close');

/** Returns a distinct free port for each name. */
export const findFreePorts = async <Name extends string>(
  names: readonly Name[],
): Promise<Record<Name, number>> => {
  const servers = await Promise.all(names.map(() => listenOnPort(0)));
  const entries = servers.map((server, index) => [
    names[index],
    (server.address() as AddressInfo).port,
  ]);
  await Promise.all(servers.map(closeServer));
  return Object.fromEntries(entries);
};

export const assertPortsFree = async (
  ports: Record<string, number>,
): Promise<void> => {
  for (const [name, port] of Object.entries(ports)) {
    await listenOnPort(port).then(closeServer, () => {
      throw new Error(
        `Port ${port} (${name}) is already in use. Stop the program that uses it, and try again.`,
      );
    });
  }
};
