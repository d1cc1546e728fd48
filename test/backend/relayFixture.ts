import { startServer } from '../../backend/server';
import { parseSettings } from '../../backend/settings';
import { RawClient } from '../support/rawClient';

export const CODE = 'ABC234';

const cleanupTasks = [];
afterEach(async () => {
  for (const runCleanup of cleanupTasks.splice(0).reverse()) {
    await runCleanup();
  }
});

/** Starts the real server on a loopback port for the current test. */
export async function startRelay(environment = {}) {
  const server = await startServer(
    parseSettings({ PORT: '0', ...environment }),
    'test/fixtures/web',
  );
  cleanupTasks.push(server.close);

  async function connectClient(code = CODE, options = undefined) {
    const client = await RawClient.connect(server.origin, code, options);
    cleanupTasks.push(() => client.socket.terminate());
    return client;
  }
  async function joinClient(role, fields = {}) {
    const client = await connectClient(fields.code);
    return Object.assign(client, { answer: await client.join(role, fields) });
  }
  return { ...server, connectClient, joinClient };
}

export async function startRoom(environment = {}) {
  const server = await startRelay(environment);
  const host = await server.joinClient('host', {
    deviceId: 'host',
    hostKey: 'secret',
  });
  const guest = await server.joinClient('guest', {
    deviceId: 'guest',
    clientId: 'tab',
  });
  return { ...server, host, guest };
}
