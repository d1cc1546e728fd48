import { execFileSync, spawn } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { findFreePort, stopProcess, waitUntil } from '../support/processes';

/** Runs deploy/haproxy.cfg on loopback, with only its server list and a status socket changed. */
export async function createLoadBalancer() {
  const directory = mkdtempSync(join(tmpdir(), 'sametick-haproxy-'));
  const certificatePath = join(directory, 'certificate.pem');
  const configPath = join(directory, 'haproxy.cfg');
  const statusPath = join(directory, 'status.sock');
  const port = await findFreePort();
  const env = {
    ...process.env,
    SAMETICK_BIND: `127.0.0.1:${port}`,
    SAMETICK_CERTIFICATE: certificatePath,
    SAMETICK_PEER: `127.0.0.1:${await findFreePort()}`,
  };
  const children = [];

  const request =
    'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  execFileSync(
    'openssl',
    [
      ...request.split(' '),
      '-out',
      certificatePath,
      '-keyout',
      `${certificatePath}.key`,
    ],
    { stdio: 'pipe' },
  );

  /** Resolves with an empty string until the socket exists. */
  const queryStatus = command => {
    const socket = connect(statusPath);
    socket.write(`${command}\n`);
    return text(socket).catch(() => '');
  };
  const waitForHealthyRelays = relayCount =>
    waitUntil(
      async () =>
        (await queryStatus('show stat')).match(/^relays,relay\d.*,UP,.*L7OK/gm)
          ?.length === relayCount,
    );

  return {
    origin: `https://127.0.0.1:${port}`,
    certificate: readFileSync(certificatePath),
    waitForHealthyRelays,
    /** Starts HAProxy, or reloads it if it is running. */
    async loadRelays(relays) {
      const config = readFileSync('deploy/haproxy.cfg', 'utf8')
        .replace(/^ {2}server .*\n/gm, '')
        .replace(/^global$/m, `global\n  stats socket ${statusPath}`);
      const serverLines = relays.map(
        (relay, index) =>
          `  server relay${index + 1} 127.0.0.1:${relay.port}\n`,
      );
      writeFileSync(configPath, config + serverLines.join(''));
      const reloadArguments =
        children.length > 0 ? ['-sf', String(children.at(-1).pid)] : [];
      const child = spawn(
        'haproxy',
        ['-q', '-f', configPath, ...reloadArguments],
        { env, stdio: 'inherit' },
      );
      children.push(child);
      await waitUntil(async () =>
        (await queryStatus('show info')).includes(`Pid: ${child.pid}\n`),
      );
      await waitForHealthyRelays(relays.length);
    },
    async stop() {
      await Promise.all(children.map(child => stopProcess(child)));
      rmSync(directory, { recursive: true });
    },
  };
}
