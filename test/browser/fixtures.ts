import { expect, test as base } from '@playwright/test';
import { AppPage } from '../support/appPage';
import {
  BUILT_SERVER_PATH,
  spawnServer,
  stopProcess,
} from '../support/processes';

export { expect };

/** Playwright's own notice, and Chromium's when a page unloads while its socket is connecting. */
const HARMLESS_WARNING =
  /registration blocked by Playwright|closed before the connection is established/;

/** Each test gets its own production server. It fails if a page logs a problem or contacts another origin. */
export const test = base.extend({
  serverEnvironment: [{}, { option: true }],
  expectedProblem: [null, { option: true }],

  async server({ serverEnvironment }, provide) {
    const server = await spawnServer([BUILT_SERVER_PATH], serverEnvironment);
    await provide(server);
    await stopProcess(server.child);
  },

  async createDevice({ browser, server, expectedProblem }, provide) {
    const contexts = [];
    const problems = [];
    await provide(
      async ({ origin = server.origin, ...contextOptions } = {}) => {
        const context = await browser.newContext(contextOptions);
        contexts.push(context);
        context.on('weberror', error => problems.push(String(error.error())));
        context.on(
          'console',
          message =>
            ['error', 'warning'].includes(message.type()) &&
            !HARMLESS_WARNING.test(message.text()) &&
            problems.push(message.text()),
        );
        context.on(
          'request',
          request =>
            new URL(request.url()).origin !== origin &&
            problems.push(request.url()),
        );
        return new AppPage(await context.newPage(), origin);
      },
    );
    await Promise.all(contexts.map(context => context.close()));
    expect(problems.filter(problem => !expectedProblem?.test(problem))).toEqual(
      [],
    );
  },

  /** A fresh install, on Home. */
  async host({ createDevice }, provide) {
    const host = await createDevice();
    await host.openPath();
    await provide(host);
  },

  /** A second device, on a blank page. */
  async guest({ createDevice }, provide) {
    await provide(await createDevice());
  },
});

/** Chromium itself logs each failed connection. */
export const CONNECTION_FAILURE =
  /WebSocket connection to .* failed|ERR_INTERNET_DISCONNECTED/;

export async function startSharedSession(host, guest, mode, form = {}) {
  await host.createSession(mode, form);
  const code = await host.shareSession();
  await guest.joinSession(code);
  await host.pressButton('Start');
  await guest.getButton('Pause').waitFor();
  return code;
}
