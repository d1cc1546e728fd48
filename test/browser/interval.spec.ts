import jsQR from 'jsqr';
import sharp from 'sharp';
import { expect, startSharedSession, test } from './fixtures';

function isPauseVisible(device) {
  return device
    .getButton('Pause')
    .evaluate(button => button.checkVisibility({ opacityProperty: true }));
}

async function scanQrCode(device) {
  const screenshot = await device.page
    .getByRole('img', { name: 'QR code of the link' })
    .screenshot();
  const { data, info } = await sharp(screenshot)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jsQR(data, info.width, info.height)?.data;
}

test("the Share sheet's QR code holds the link", async ({ host }) => {
  await host.createSession('Interval');
  await host.pressButton('Share');
  expect(await scanQrCode(host)).toBe(
    await host.getById('share-link').innerText(),
  );
});

test.describe('full screen at 1080p', () => {
  test.use({ viewport: { width: 1920, height: 1080 } });
  test.beforeEach(async ({ host }) => {
    await host.createSession('Interval');
    for (const name of ['Start', 'Full screen', 'Share']) {
      await host.pressButton(name);
    }
    await host.getById('share-code').waitFor();
  });

  test('has digits of at least 35% of the height', async ({ host }) => {
    await expect
      .poll(() =>
        host
          .getById('time')
          .evaluate(input => parseFloat(input.style.fontSize)),
      )
      .toBeGreaterThanOrEqual(378);
  });

  test('has a QR code that holds the link and can be hidden', async ({
    host,
  }) => {
    expect(await scanQrCode(host)).toBe(
      `${host.origin}/join/${await host.getById('share-code').innerText()}`,
    );
    await host.page.mouse.move(5, 5);
    await host.pressButton('Hide code');
    await expect(host.getById('share-code')).toBeHidden();
  });

  test('fades its controls until the pointer moves', async ({ host }) => {
    await expect.poll(() => isPauseVisible(host)).toBe(false);
    await host.page.mouse.move(5, 5);
    await expect.poll(() => isPauseVisible(host)).toBe(true);
  });
});

for (const viewport of [
  { width: 320, height: 568 },
  { width: 568, height: 320 },
]) {
  test(`the toast covers nothing at ${viewport.width} by ${viewport.height}`, async ({
    host,
  }) => {
    await host.page.setViewportSize(viewport);
    await host.createSession('Interval', {
      fields: { 'Exercise names': 'Wide-grip mountain climbers 30' },
    });
    await host.pressButton('Start');
    const coveredTexts = await host.page.getByRole('alert').evaluate(toast => {
      const { x, y, width, height } = toast.getBoundingClientRect();
      const elements = [0.1, 0.5, 0.9].map(fraction =>
        document.elementFromPoint(x + fraction * width, y + height / 2),
      );
      return elements
        .filter(element => !element.contains(toast))
        .map(element => element.textContent);
    });
    expect(coveredTexts).toEqual([]);
  });
}

test('a 30 min countdown from 01:45 in Berlin on 2027-03-28 ends at 03:15', async ({
  createDevice,
}) => {
  const host = await createDevice({ timezoneId: 'Europe/Berlin' });
  await host.page.clock.install({ time: '2027-03-28T01:45:00+01:00' });
  await host.openPath('/settings');
  await host.getSwitch('24-hour clock').check();
  await host.openTab('Home');
  await host.createSession('Countdown', {
    fields: { 'Duration minutes': '30' },
  });
  await host.pressButton('Start');
  await expect(host.getText('03:15')).toBeVisible();
  await expect(host.getById('time')).toHaveValue(/^29:5/);
});

test('a guest in another time zone shows the same time, also after changing zone', async ({
  createDevice,
}) => {
  const host = await createDevice({ timezoneId: 'America/Los_Angeles' });
  const guest = await createDevice();
  const devTools = await guest.page.context().newCDPSession(guest.page);
  await devTools.send('Emulation.setTimezoneOverride', {
    timezoneId: 'Asia/Kathmandu',
  });
  await host.openPath();
  await startSharedSession(host, guest, 'Countdown');
  await devTools.send('Emulation.setTimezoneOverride', {
    timezoneId: 'Pacific/Auckland',
  });
  await expect(guest.getById('time')).toHaveValue(/^04:5/);
  await expect
    .poll(async () => (await guest.readTimeMs()) - (await host.readTimeMs()))
    .toBe(0);
});

test('a touch on faded controls only reveals them', async ({
  createDevice,
}) => {
  const host = await createDevice({ hasTouch: true });
  await host.openPath();
  await host.createSession('Pomodoro');
  await host.pressButton('Start');
  await host.pressButton('Full screen');
  await expect.poll(() => isPauseVisible(host)).toBe(false);
  const { x, y } = await host.getButton('Pause').boundingBox();
  await host.page.touchscreen.tap(x + 30, y + 30);
  await expect.poll(() => isPauseVisible(host)).toBe(true);
});

test("cues stay on time when the page's time origin differs from its worker's", async ({
  guest: device,
}) => {
  await device.page.addInitScript(() =>
    Object.defineProperty(performance, 'timeOrigin', {
      value: performance.timeOrigin + 3_600_000,
    }),
  );
  await device.openPath();
  await device.createSession('Countdown', {
    fields: { 'Duration minutes': '0', 'Duration seconds': '2' },
  });
  await device.pressButton('Start');
  await expect(device.getText('Time’s up')).toBeVisible();
});

test("a host's clock set forward past the end finishes nothing", async ({
  host,
  guest,
}) => {
  await startSharedSession(host, guest, 'Countdown');
  await host.page.evaluate(() => {
    const readWallMs = Date.now;
    Date.now = () => readWallMs() + 3_600_000;
  });
  await host.page.waitForTimeout(2000);
  await expect(host.getById('time')).toHaveValue(/^04:/);
  await expect(guest.getById('time')).toHaveValue(/^04:/);
});
