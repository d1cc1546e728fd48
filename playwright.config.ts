import { defineConfig } from '@playwright/test';
import { findChromium } from './test/support/chromium';

/**
 * Each context otherwise renders address bar popups, a sixth of the suite's CPU time.
 * The flag replaces Playwright's own list, so the others repeat its entries.
 */
const DISABLED_FEATURES = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'HttpsUpgrades',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  'AimEnabled',
  'PaintHolding',
];

export default defineConfig({
  projects: [
    { name: 'behaviour', testDir: 'test/browser' },
    { name: 'matrix', testDir: 'test/matrix' },
    { name: 'engines', testDir: 'test/engines' },
    { name: 'devServer', testDir: 'test/devServer' },
  ],
  workers: '100%',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    // Precaching is a fifth of a test's CPU time. The files that test reloads and offline use allow it.
    serviceWorkers: 'block',
    launchOptions: {
      executablePath: findChromium(),
      ignoreDefaultArgs: ['--disable-back-forward-cache'],
      // Gives the loopback server a name that is not a secure context, like a LAN address.
      args: [
        '--host-resolver-rules=MAP lan.test 127.0.0.1',
        '--no-proxy-server',
        `--disable-features=${DISABLED_FEATURES.join()}`,
      ],
    },
  },
});
