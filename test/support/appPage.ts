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

  /** Starts from Home. */
  async fillSetup(
    mode: string,
    { fields = {}, guestsCanControl, saveAsPreset }: SessionForm = {},
  ): Promise<void> {
    await this.pressButton('New session');
    await this.page.getByRole('radio', { name: mode }).click();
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
