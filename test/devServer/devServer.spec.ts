import { spawn } from 'node:child_process';
import { expect, test } from '@playwright/test';
import { startSharedSession } from '../browser/fixtures';
import { AppPage } from '../support/appPage';
import { findFreePort, waitUntil } from '../support/processes';

test.describe.configure({ mode: 'serial', timeout: 240_000 });
test.use({ actionTimeout: 120_000 });

let devServer;
let origin;

test.beforeAll(async () => {
  const port = await findFreePort();
  origin = `http://127.0.0.1:${port}`;
  devServer = spawn('npm', ['run', 'dev'], {
    env: { ...process.env, PORT: port },
    detached: true,
    stdio: 'ignore',
  });
  await waitUntil(() => fetch(origin).catch(() => null), 60_000);
});
// The negative pid ends npm and the Vite process that it started.
test.afterAll(() => process.kill(-devServer.pid));

test('npm run dev shares a moving time through the real relay', async ({
  page,
  browser,
}) => {
  const host = new AppPage(page, origin);
  const guest = new AppPage(await browser.newPage(), origin);
  await host.openPath();
  await startSharedSession(host, guest, 'Stopwatch');
  await expect.poll(() => guest.readTimeMs()).toBeGreaterThan(1000);
  await guest.page.close();
});

test("the lab's guest follows its host despite delay and clock error", async ({
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto(`${origin}/lab`);
  await page
    .getByRole('region', { name: 'Guest 1' })
    .getByLabel('One-way delay')
    .fill('150');
  await page
    .getByRole('region', { name: 'Guest 1' })
    .getByLabel('Clock error')
    .fill('3600000');
  const [host, guest] = ['Host', 'Guest 1'].map(
    name => new AppPage(page.frameLocator(`[name="${name}"]`), origin),
  );
  await host.createSession('Countdown');
  await guest.pressButton('Join');
  await guest.getField('Session code').fill(await host.shareSession());
  await guest.pressButton('Join');
  await host.pressButton('Start');
  await expect(guest.getById('time')).toHaveValue(/^04:5/);
});
