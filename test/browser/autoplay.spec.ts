import { findChromium } from '../support/chromium';
import { installSoundRecorder, listSoundTimes } from '../support/pageProbes';
import { expect, test } from './fixtures';

test.use({
  launchOptions: {
    executablePath: findChromium(),
    args: ['--autoplay-policy=document-user-activation-required'],
  },
});

test('an untouched guest asks for one tap, and then every cue plays', async ({
  host,
  guest,
}) => {
  await host.createSession('Interval', {
    fields: { 'Work seconds': '2', 'Rest seconds': '2', Rounds: '1' },
  });
  await guest.page.addInitScript(installSoundRecorder);
  await guest.openPath(`/join/${await host.shareSession()}`);

  // Playwright's own queries count as a user gesture, so this one goes through the DevTools protocol.
  const devTools = await guest.page.context().newCDPSession(guest.page);
  const readPageText = async () =>
    (
      await devTools.send('Runtime.evaluate', {
        expression: 'document.body.innerText',
      })
    ).result.value;
  await expect.poll(readPageText).toContain('Tap to allow sound');

  await guest.pressButton('Tap to allow sound');
  await expect(guest.getButton('Tap to allow sound')).toBeHidden();
  await host.pressButton('Start');
  await expect(guest.getById('phase')).toHaveText('Finished');
  expect(await guest.page.evaluate(listSoundTimes)).toHaveLength(3);
});
