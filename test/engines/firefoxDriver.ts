import puppeteer from 'puppeteer-core';
import which from 'which';
import type { EngineDriver } from './engineApp';

export async function launchFirefox(): Promise<EngineDriver> {
  const browser = await puppeteer.launch({
    browser: 'firefox',
    executablePath:
      which.sync('firefox-esr', { nothrow: true }) ?? which.sync('firefox'),
  });
  const page = await browser.newPage();
  return {
    openUrl: url => page.goto(url),
    evaluate: expression => page.evaluate(expression),
    clickElement: selector => page.click(selector),
    typeText: (selector, text) => page.type(selector, text),
    close: () => browser.close(),
  };
}
