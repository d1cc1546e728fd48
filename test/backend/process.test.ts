import { execFileSync, spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { spawnServer, stopProcess, waitUntil } from '../support/processes';
import { RawClient } from '../support/rawClient';
import { STOPWATCH } from '../support/setups';
import { SocketDeviceGroup } from '../support/socketDevice';

const buildDirectory = mkdtempSync(join(tmpdir(), 'sametick-'));
const serverPath = join(buildDirectory, 'server/main.mjs');
let server;
let devices;

beforeAll(() => {
  mkdirSync(join(buildDirectory, 'web'));
  execFileSync(
    'npm',
    ['run', 'build:server', '--', '--outDir', join(buildDirectory, 'server')],
    { stdio: 'pipe' },
  );
});
beforeEach(async () => {
  server = await spawnServer([serverPath]);
  devices = new SocketDeviceGroup(server.origin);
});
afterEach(async () => {
  devices.closeDevices();
  await stopProcess(server.child);
});
afterAll(() => rmSync(buildDirectory, { recursive: true }));

async function startRun(guestsCanControl = true) {
  const host = await devices.createHost(STOPWATCH, guestsCanControl);
  host.tapControl('start');
  const guest = await devices.createGuest(host.state.code);
  await waitUntil(() => guest.getElapsedMs() > 200);
  return { host, guest };
}

async function restartServer(whileDown = () => {}) {
  await stopProcess(server.child);
  whileDown();
  server = await spawnServer([serverPath], { PORT: server.port });
}

test('laps tapped while the relay is dead are on both devices after it restarts', async () => {
  const { host, guest } = await startRun();
  await restartServer(() =>
    [host, guest].forEach(device => device.tapControl('lap')),
  );
  await waitUntil(
    () =>
      host.state.laps.length === 2 &&
      guest.state.version === host.state.version,
  );
  expect(guest.state.laps).toEqual(host.state.laps);
});

test('a lap tapped while the host is dead is recorded when it resumes', async () => {
  const { host, guest } = await startRun();
  host.tapControl('lap');
  await host.killApp();
  await waitUntil(() => guest.snapshot.hostStatus === 'disconnected');
  guest.tapControl('lap');
  await host.resumeSession();
  await waitUntil(() => guest.snapshot.undeliveredLaps.length === 0);
  expect(host.state.laps.map(lap => lap.byDeviceId)).toEqual([
    host.deviceId,
    guest.deviceId,
  ]);
});

test('a locked timer is still locked after a relay restart', async () => {
  const { host } = await startRun(false);
  await restartServer();
  const client = await RawClient.connect(server.origin, host.state.code);
  while ((await client.join('guest')).type === 'error') {
    await new Promise(resolve => setTimeout(resolve, 100));
  }
  const { state } = await client.receiveMessage('state');
  client.send({
    type: 'control',
    event: {
      type: 'pause',
      byDeviceId: 'guest',
      sentAtHostMs: 0,
      baseVersion: state.version,
    },
  });
  client.send({ type: 'ping', t0: 0 });
  await client.receiveMessage('pong');
  client.socket.terminate();
  expect(host.state.status).toBe('running');
});

test('SIGTERM closes the sockets with 1001 and exits with 0', async () => {
  const client = await RawClient.connect(server.origin, 'ABC234');
  await client.join('host');
  expect([
    await stopProcess(server.child, 'SIGTERM'),
    await client.closeCode,
  ]).toEqual([0, 1001]);
});

test('a bad setting stops start-up with a message that names it', () => {
  const result = spawnSync(process.execPath, [serverPath], {
    env: { PORT: 'eighty' },
    encoding: 'utf8',
  });
  expect([result.status, result.stderr]).toEqual([
    1,
    'PORT must be an integer from 0 to 65535; received "eighty"\n',
  ]);
});
