import { openStoredLapTimer } from '../support/storedSessions';
import { expect, test } from './fixtures';

const INPUT_METHODS = {
  mouse: button => button.click(),
  'a long mouse press': button => button.click({ delay: 900 }),
  touch: button => button.tap(),
  Enter: button => button.press('Enter'),
  'a screen reader': button => button.dispatchEvent('click'),
};

test.describe('one press is one event', () => {
  test.use({ hasTouch: true });

  for (const [methodName, activate] of Object.entries(INPUT_METHODS)) {
    test(`by ${methodName}`, async ({ host }) => {
      await host.createSession('Stopwatch');
      for (const name of ['Start', 'Lap', 'Lap', 'Pause']) {
        await expect(host.getButton(name)).toBeEnabled();
        await activate(host.getButton(name));
      }
      await host.page.waitForTimeout(600);
      await expect(host.getText('Paused')).toBeVisible();
      await expect(host.getById('lap-row')).toHaveCount(2);
    });
  }
});

test('Start acts before the button is released', async ({ host }) => {
  await host.createSession('Stopwatch');
  await host.getButton('Start').hover();
  await host.page.mouse.down();
  await expect(host.getText('Running')).toBeVisible();
});

test('Space starts and pauses and L laps, also after a click on Lap', async ({
  host,
}) => {
  await host.createSession('Stopwatch');
  await expect(host.getButton('Start')).toBeEnabled();
  await host.page.keyboard.press('Space');
  await host.pressButton('Lap');
  await host.page.keyboard.press('l');
  await expect(host.getButton('Pause')).toBeEnabled();
  await host.page.keyboard.press('Space');
  await expect(host.getText('Paused')).toBeVisible();
  await expect(host.getById('lap-row')).toHaveCount(2);
});

test('Space presses a button that was reached with Tab', async ({ host }) => {
  await host.createSession('Stopwatch');
  await host.pressButton('Start');
  await host.page.keyboard.press('Tab');
  await expect(host.getButton('Lap')).toHaveCSS('outline-style', 'solid');
  await host.page.keyboard.press('Space');
  await expect(host.getById('lap-row')).toHaveCount(1);
  await expect(host.getText('Running')).toBeVisible();
});

test('no frame loop runs while paused', async ({ host }) => {
  await host.createSession('Stopwatch');
  await host.page.evaluate(() => {
    const requestFrame = window.requestAnimationFrame;
    window.requestAnimationFrame = callback => {
      window.frameRequestCount += 1;
      return requestFrame(callback);
    };
  });
  const countFrameRequests = () =>
    host.page.evaluate(async () => {
      window.frameRequestCount = 0;
      await new Promise(resolve => setTimeout(resolve, 500));
      return window.frameRequestCount;
    });
  await host.pressButton('Start');
  await expect.poll(countFrameRequests).toBeGreaterThan(0);
  await host.pressButton('Pause');
  await expect.poll(countFrameRequests).toBe(0);
});

test('11:11.11 and 08:08.08 are equally wide', async ({ host }) => {
  await host.createSession('Stopwatch');
  const widths = await host.getById('time').evaluate(async input => {
    await document.fonts.ready;
    input.style.width = '1px';
    return ['11:11.11', '08:08.08'].map(
      text => Object.assign(input, { value: text }).scrollWidth,
    );
  });
  expect(widths[0]).toBe(widths[1]);
});

for (const [startMs, expectedText] of [
  [3_599_500, /^1:00:0/],
  [359_999_500, /^100:00:0/],
]) {
  test(`the time still fits 320 px when it grows to ${expectedText}`, async ({
    host,
  }) => {
    await host.page.setViewportSize({ width: 320, height: 568 });
    await openStoredLapTimer(host, [startMs]);
    await host.pressButton('Start');
    await expect(host.getById('time')).toHaveValue(expectedText);
    await expect
      .poll(() =>
        host
          .getById('time')
          .evaluate(input => input.scrollWidth - input.clientWidth),
      )
      .toBe(0);
  });
}

test('30 laps keep their values when scrolled both ways', async ({ host }) => {
  await openStoredLapTimer(
    host,
    Array.from({ length: 30 }, (_, index) => (index + 1) * 1000),
  );
  await host.getById('lap-row').first().hover();
  await host.page.mouse.wheel(0, 5000);
  await expect(
    host.getById('lap-row').filter({ hasText: 'Fastest' }),
  ).toHaveText('100:01.0000:01.00+00:00.00Fastest');
  await host.page.mouse.wheel(0, -5000);
  await expect(
    host.getById('lap-row').filter({ hasText: 'Slowest' }),
  ).toHaveText('3000:30.0007:45.00+00:29.00Slowest');
});

test('the 999th lap disables Lap and shows a toast', async ({ host }) => {
  await openStoredLapTimer(host, Array(998).fill(1000));
  await host.pressButton('Start');
  await host.pressButton('Lap');
  await expect(host.getText('Lap limit reached: 999 laps')).toBeVisible();
  await expect(host.getButton('Lap')).toBeDisabled();
});

test('the CSV download keeps a name such as =1+1 as text', async ({ host }) => {
  await host.openTab('Settings');
  await host.getField('Display name').fill('=1+1');
  await host.openTab('Home');
  await host.createSession('Lap timer');
  await host.pressButtons('Start', 'Lap');
  expect((await host.exportCsv()).content).toMatch(
    /\r\n1,[\d:.]+,[\d:.]+,\d+,\d+,"'=1\+1",/,
  );
});

test('the CSV follows a German browser', async ({ createDevice }) => {
  const host = await createDevice({ locale: 'de-DE' });
  await openStoredLapTimer(host, [1500]);
  expect((await host.exportCsv()).content).toContain('\r\n1;00:01,50;');
});

test('the L key laps on a Russian layout', async ({ host }) => {
  await host.createSession('Stopwatch');
  await host.pressButton('Start');
  await host.page
    .locator('body')
    .dispatchEvent('keydown', { key: 'д', code: 'KeyL' });
  await expect(host.getById('lap-row')).toHaveCount(1);
});

test('Space pauses after a dialog was closed with Escape', async ({ host }) => {
  await host.createSession('Stopwatch');
  await host.pressButtons('Start', 'Lap', 'Export');
  await expect(host.getButton('Close')).toBeEnabled();
  await host.page.keyboard.press('Escape');
  await host.page.keyboard.press('Space');
  await expect(host.getText('Paused')).toBeVisible();
});

test('Enter pauses the timer that it started', async ({ host }) => {
  await host.createSession('Stopwatch');
  await expect(host.getButton('Start')).toBeEnabled();
  await host.getButton('Start').press('Enter');
  await expect(host.getButton('Pause')).toBeEnabled();
  await host.page.keyboard.press('Enter');
  await expect(host.getText('Paused')).toBeVisible();
});
