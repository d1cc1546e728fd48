import { expect } from '@playwright/test';

/** What the tests need of a browser that Playwright cannot drive. */
export interface EngineDriver {
  openUrl(url: string): Promise<unknown>;
  evaluate(expression: string): Promise<unknown>;
  clickElement(selector: string): Promise<unknown>;
  typeText(selector: string, text: string): Promise<unknown>;
  close(): Promise<unknown>;
}

/** Drives the app with real clicks and keys, by the labels that users get. */
export class EngineApp {
  constructor(
    private readonly driver: EngineDriver,
    private readonly origin: string,
  ) {}

  async openPath(path = '/') {
    await this.driver.openUrl(this.origin + path);
  }

  /** The text or value of each match. */
  readTexts(selector) {
    return this.driver.evaluate(
      `[...document.querySelectorAll(${JSON.stringify(selector)})].map(element => element.value || element.textContent)`,
    );
  }

  readTestId(testId) {
    return this.readTexts(`[data-testid="${testId}"]`);
  }

  async findEnabledControl(label) {
    const selector = `[aria-label="${label}"]:not([aria-disabled=true]):not([inert] *):not([role=dialog])`;
    await expect
      .poll(() => this.readTexts(selector), { message: label, timeout: 30_000 })
      .toHaveLength(1);
    return selector;
  }

  async pressControls(...labels) {
    for (const label of labels) {
      await this.driver.clickElement(await this.findEnabledControl(label));
    }
  }

  async typeText(label, text) {
    await this.driver.typeText(await this.findEnabledControl(label), text);
  }

  /** Returns the code. */
  async shareSession() {
    await this.pressControls('Share');
    await expect.poll(() => this.readTestId('share-code')).toHaveLength(1);
    const [code] = await this.readTestId('share-code');
    await this.pressControls('Close');
    return code;
  }

  /** Returns the content that the page hands to the browser's download. */
  async exportCsv() {
    await this.driver.evaluate(`void (URL.createObjectURL = (create => blob => {
      blob.text().then(text => (window.exportedText = text));
      return create(blob);
    })(URL.createObjectURL), HTMLAnchorElement.prototype.click = () => {})`);
    await this.pressControls('Export', 'Export CSV');
    await expect
      .poll(() => this.driver.evaluate('window.exportedText'))
      .toBeTruthy();
    return this.driver.evaluate('window.exportedText');
  }
}
