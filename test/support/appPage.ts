import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';

export interface SessionForm {
  /** Text to type, by the name of its box. */
  fields?: Record<string, string>;
  guestsCanControl?: boolean;
  saveAsPreset?: boolean;
}

export function parseDisplayedMs(text: string): number {
  return Math.round(
    1000 *
      text.split(':').reduce((seconds, part) => seconds * 60 + Number(part), 0),
  );
}

/** Drives the app in one browser page, by the roles and names that users get. */
export class AppPage {
  constructor(
    readonly page: Page,
    readonly origin: string,
  ) {}

  getButton(name: string): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name: string): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getSwitch(name: string): Locator {
    return this.page.getByRole('switch', { name, exact: true });
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getById(testId: string): Locator {
    return this.page.getByTestId(testId);
  }

  async openPath(path: string = '/'): Promise<void> {
    await this.page.goto(this.origin + path);
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  async pressButton(name: string): Promise<void> {
    await this.getButton(name).click();
  }

  async pressDialogButton(name: string): Promise<void> {
    await this.page
      .getByRole('dialog')
      .getByRole('button', { name, exact: true })
      .click();
  }

  async pressButtons(...names: string[]): Promise<void> {
    for (const name of names) {
      await this.pressButton(name);
    }
  }

  async chooseOption(name: string): Promise<void> {
    await this.page.getByRole('radio', { name, exact: true }).click();
  }

  /** Clicks the same point twice, 160 ms apart, whatever is there the second time. */
  async doubleTapButton(name: string): Promise<void> {
    await this.getButton(name).click({ trial: true });
    const {
      x = 0,
      y = 0,
      width = 0,
      height = 0,
    } = (await this.getButton(name).boundingBox()) ?? {};
    const tap = (): Promise<void> =>
      this.page.touchscreen.tap(x + width / 2, y + height / 2);
    await Promise.all([tap(), this.page.waitForTimeout(160).then(tap)]);
  }

  /** Unlike `page.goBack`, it does not wait for a load, which a cached page never fires. */
  async pressBrowserBack(): Promise<void> {
    await this.page.evaluate(() => {
      setTimeout(() => window.history.back());
    });
  }

  getTimerBar(): Locator {
    return this.page.getByRole('button', { name: /^Return to timer/ });
  }

  async openSecondTab(path: string): Promise<AppPage> {
    const tab = new AppPage(await this.page.context().newPage(), this.origin);
    await tab.openPath(path);
    return tab;
  }

  getPath(): string {
    return new URL(this.page.url()).pathname;
  }

  async exportCsv(): Promise<{ name: string; content: string }> {
    const pendingDownload = this.page.waitForEvent('download');
    await this.pressButtons('Export', 'Export CSV', 'Close');
    const download = await pendingDownload;
    return {
      name: download.suggestedFilename(),
      content: await readFile(await download.path(), 'utf8'),
    };
  }

  /** Starts from Home. */
  async fillSetup(
    mode: string,
    { fields = {}, guestsCanControl, saveAsPreset }: SessionForm = {},
  ): Promise<void> {
    await this.pressButton('New session');
    await this.chooseOption(mode);
    for (const [name, text] of Object.entries(fields)) {
      if (!(await this.getField(name).isVisible())) {
        await this.pressButton('More options');
      }
      await this.getField(name).fill(text);
    }
    if (guestsCanControl) {
      await this.getSwitch('Guests can control').check();
    }
    if (saveAsPreset) {
      await this.page.getByRole('checkbox', { name: 'Save as preset' }).check();
    }
  }

  async createSession(mode: string, form?: SessionForm): Promise<void> {
    await this.fillSetup(mode, form);
    await this.pressButton('Start session');
    await this.getById('time').waitFor();
  }

  /** Returns the code. */
  async shareSession(): Promise<string> {
    await this.pressButton('Share');
    const code = await this.getById('share-code').innerText();
    await this.pressButton('Close');
    return code;
  }

  async joinSession(code: string): Promise<void> {
    await this.openPath(`/join/${code}`);
    await this.getById('time').waitFor();
  }

  readTime(): Promise<string> {
    return this.getById('time').inputValue();
  }

  async readTimeMs(): Promise<number> {
    return parseDisplayedMs(await this.readTime());
  }
}
