import { expect, test } from '../browser/fixtures';
import { EngineApp } from './engineApp';
import { launchFirefox } from './firefoxDriver';
import { launchWebKit } from './webkitDriver';

const PAIRS = {
  'Firefox hosts WebKit': [launchFirefox, launchWebKit],
  'WebKit hosts Firefox': [launchWebKit, launchFirefox],
};

for (const [pairName, launchers] of Object.entries(PAIRS)) {
  test.describe(pairName, () => {
    let drivers;
    let host;
    let guest;

    test.beforeEach(async ({ server }) => {
      drivers = await Promise.all(
        launchers.map(launchEngine => launchEngine()),
      );
      [host, guest] = drivers.map(
        driver => new EngineApp(driver, server.origin),
      );
      await host.openPath();
      await host.pressControls('New session', 'Guests can control');
    });
    test.afterEach(() => Promise.all(drivers.map(driver => driver.close())));

    async function startSession() {
      await host.pressControls('Start session');
      await guest.openPath(`/join/${await host.shareSession()}`);
      await guest.findEnabledControl('Start');
      await host.pressControls('Start');
    }

    test('both time a race and export the same laps', async () => {
      await startSession();
      await host.pressControls('Lap');
      await guest.pressControls('Lap', 'Pause');
      await host.findEnabledControl('Start');
      await expect
        .poll(() => guest.readTestId('time'))
        .toEqual(await host.readTestId('time'));
      const [hostLines, guestLines] = [
        await host.exportCsv(),
        await guest.exportCsv(),
      ].map(content => content.split('\r\n'));
      expect([hostLines.length, guestLines.length]).toEqual([3, 3]);
      expect(guestLines[1].split('"')[0]).toBe(hostLines[1].split('"')[0]);
    });

    test('both run a pasted workout to its end', async () => {
      await host.pressControls('Interval', 'Paste text');
      await host.typeText('Workout text', '4 s Squats, 4 s Plank');
      await host.pressControls('Use steps');
      await startSession();
      await expect.poll(() => guest.readTestId('exercise')).toEqual(['Plank']);
      await expect.poll(() => guest.readTestId('phase')).toEqual(['Finished']);
      await expect.poll(() => host.readTestId('phase')).toEqual(['Finished']);
    });
  });
}
