import axe from 'axe-core';
import { expect, test } from '../browser/fixtures';

const VIEWPORTS = {
  'small-phone': { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  sideways: { width: 844, height: 390 },
  tablet: { width: 820, height: 1180 },
  // A 1280 by 800 window at 200% zoom.
  zoomed: { width: 640, height: 400 },
  desktop: { width: 1920, height: 1080 },
};
const CIRCUIT_FIELDS = {
  'Session title': 'Morning circuit',
  'Work seconds': '40',
  'Rest seconds': '20',
  Rounds: '3',
  'Warm-up minutes': '1',
  'Cool-down minutes': '1',
  Sets: '2',
  'Set break seconds': '45',
  'Exercise names': 'Goblet squats\nPush-ups\nMountain climbers',
};

/** Saves a screenshot under test-results/screens and checks accessibility and clipping. */
async function checkScreen({ page }, screenName) {
  await page.waitForTimeout(300);
  await page.screenshot({
    path: `test-results/screens/${test.info().titlePath[1]}/${screenName}.png`,
  });
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run());
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  expect.soft(seriousViolations, screenName).toEqual([]);

  const clippedElements = await page
    .locator('input[readonly], button, [role=radio]')
    .evaluateAll(elements =>
      elements
        .filter(element => !element.closest('[aria-hidden=true]'))
        .filter(
          element =>
            element.scrollWidth > element.clientWidth ||
            element.getBoundingClientRect().right > window.innerWidth,
        )
        .map(element => element.ariaLabel ?? element.textContent),
    );
  expect.soft(clippedElements, screenName).toEqual([]);
}

const SCREEN_FLOWS = {
  async 'the empty tabs'(host) {
    await checkScreen(host, 'home-empty');
    await host.openTab('Join');
    await host.getField('Session code').fill('ABC10O');
    await host.pressButton('Join');
    await checkScreen(host, 'join');
    await host.openTab('Presets');
    await checkScreen(host, 'presets-empty');
    await host.openTab('Settings');
    await checkScreen(host, 'settings');
  },

  async 'the plain modes and their presets'(host) {
    await host.createSession('Pomodoro', {
      fields: { 'Session title': 'Exam revision' },
      saveAsPreset: true,
    });
    await checkScreen(host, 'pomodoro');
    await host.pressButton('Menu');
    await checkScreen(host, 'menu');
    await host.pressButton('Leave');
    await host.fillSetup('Countdown', {
      fields: { 'Duration minutes': '0' },
      saveAsPreset: true,
    });
    await checkScreen(host, 'setup-error');
    await host.getField('Duration minutes').fill('90');
    await host.pressButtons('Start session', 'Start');
    await checkScreen(host, 'countdown');
    await host.pressButton('Back');
    await checkScreen(host, 'timer-bar');
    await host.openPath();
    await checkScreen(host, 'home');
    await host.openTab('Presets');
    await checkScreen(host, 'presets');
    await host.pressButton('Rename Exam revision');
    await checkScreen(host, 'rename');
  },

  async 'a workout'(host) {
    await host.fillSetup('Interval', { fields: CIRCUIT_FIELDS });
    await checkScreen(host, 'setup-options');
    await host.chooseOption('Custom');
    await host.pressButton('Paste text');
    await checkScreen(host, 'setup');
    await host.getById('step-row').nth(1).click();
    await host.getButton('Delete step').scrollIntoViewIfNeeded();
    await checkScreen(host, 'editor');
    await host.pressButtons('Start session', 'Share');
    await checkScreen(host, 'share');
    await host.pressButtons('Close', 'Start');
    for (const [phaseName, skipCount] of [
      ['work', 3],
      ['rest', 1],
      ['finished', 10],
    ]) {
      await host.pressButtons(...Array(skipCount).fill('Skip phase'));
      await checkScreen(host, phaseName);
      await host.pressButton('Full screen');
      await checkScreen(host, `wall-${phaseName}`);
      await host.page.mouse.move(5, 5);
      await host.pressButton('Exit full screen');
    }
  },

  async 'a race'(host, guest) {
    await host.createSession('Lap timer', {
      guestsCanControl: true,
      fields: { 'Session title': '800 m' },
    });
    await checkScreen(host, 'laps-empty');
    await guest.joinSession(await host.shareSession());
    await host.pressButton('Start');
    for (const device of [host, guest, guest, host, guest]) {
      await device.page.waitForTimeout(200);
      await device.pressButton('Lap');
    }
    await checkScreen(host, 'laps');
    await host.pressButton('Full screen');
    await checkScreen(host, 'lap-pad');
    await host.pressButtons('Exit full screen', 'Pause');
    await host.chooseOption('Finishers');
    await host.getById('lap-row').first().click();
    await host.getField('Name').fill('Lane 4');
    await checkScreen(host, 'lap-name');
    await host.pressButton('Save');
    await checkScreen(host, 'finishers');
    await host.pressButton('Export');
    await checkScreen(host, 'export');
    await host.pressButton('Close');
    await host.getById('participants').click();
    await checkScreen(host, 'people');
    await host.pressButtons('Close', 'Menu', 'Leave');
    await checkScreen(host, 'leave');
    await host.pressButton('Leave');
    await checkScreen(guest, 'host-disconnected');
    await host.getById('result-row').click();
    await checkScreen(host, 'result');
  },
};

for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
  for (const colorScheme of ['light', 'dark']) {
    test.describe(`${viewportName}-${colorScheme}`, () => {
      test.use({
        viewport,
        colorScheme,
        serverEnvironment: { PUBLIC_URL: 'https://timer.example.com' },
      });

      for (const [flowName, visitScreens] of Object.entries(SCREEN_FLOWS)) {
        test(`${flowName}: accessible and unclipped`, ({ host, guest }) =>
          visitScreens(host, guest));
      }
    });
  }
}
