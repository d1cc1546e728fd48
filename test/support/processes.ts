import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';

export const BUILT_SERVER_PATH = 'dist/server/main.mjs';

export interface ServerProcess {
  child: ChildProcess;
  origin: string;
  port: string;
}

/** Runs Node with `nodeArguments` and resolves when it prints a loopback address. */
export async function spawnServer(
  nodeArguments: string[],
  environment: Record<string, string> = {},
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArguments, {
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...environment },
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
  });
  for await (const line of createInterface(child.stdout!)) {
    const [origin, port] = /http:\/\/127\.0\.0\.1:(\d+)/.exec(line) ?? [];
    if (origin && port) {
      return { child, origin, port };
    }
  }
  throw new Error(`node ${nodeArguments.join(' ')} exited before it listened`);
}

/** Resolves with the exit code. */
export async function stopProcess(
  child: ChildProcess,
  signal: NodeJS.Signals = 'SIGKILL',
): Promise<number | null> {
  if (child.exitCode === null && child.signalCode === null) {
    child.kill(signal);
    await once(child, 'exit');
  }
  return child.exitCode;
}

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

export async function waitUntil(
  isDone: () => unknown,
  timeoutMs: number = 30_000,
): Promise<void> {
  const deadlineMs = performance.now() + timeoutMs;
  while (!(await isDone())) {
    if (performance.now() > deadlineMs) {
      throw new Error(`Condition not met within ${timeoutMs} ms: ${isDone}`);
    }
    await sleep(20);
  }
}
