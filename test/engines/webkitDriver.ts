import { spawn } from 'node:child_process';
import { findFreePort, waitUntil } from '../support/processes';
import type { EngineDriver } from './engineApp';

/** Runs WebKitGTK on a virtual display and speaks WebDriver to it. */
export async function launchWebKit(): Promise<EngineDriver> {
  const port = await findFreePort();
  const driverProcess = spawn(
    'xvfb-run',
    ['--server-num', String(port), 'WebKitWebDriver', `--port=${port}`],
    {
      env: { ...process.env, WEBKIT_DISABLE_COMPOSITING_MODE: '1' },
      detached: true,
      stdio: 'ignore',
    },
  );

  async function sendCommand(path, body) {
    const response = await fetch(`http://127.0.0.1:${port}${path}`, {
      method: 'POST',
      body: JSON.stringify(body),
    });
    const { value } = await response.json();
    if (!response.ok) {
      throw new Error(`WebDriver ${path} failed: ${JSON.stringify(value)}`);
    }
    return value;
  }

  await waitUntil(() =>
    fetch(`http://127.0.0.1:${port}/status`).catch(() => null),
  );
  const { sessionId } = await sendCommand('/session', { capabilities: {} });
  const sessionPath = `/session/${sessionId}`;

  async function findElementPath(selector) {
    const element = await sendCommand(`${sessionPath}/element`, {
      using: 'css selector',
      value: selector,
    });
    return `${sessionPath}/element/${Object.values(element)[0]}`;
  }

  return {
    openUrl: url => sendCommand(`${sessionPath}/url`, { url }),
    evaluate: expression =>
      sendCommand(`${sessionPath}/execute/sync`, {
        script: `return ${expression}`,
        args: [],
      }),
    clickElement: async selector =>
      sendCommand(`${await findElementPath(selector)}/click`, {}),
    typeText: async (selector, text) =>
      sendCommand(`${await findElementPath(selector)}/value`, { text }),
    // The negative pid ends the display, the driver and the browser.
    close: async () => process.kill(-driverProcess.pid),
  };
}
