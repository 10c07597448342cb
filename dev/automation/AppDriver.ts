import type { Credentials } from '@carryfolio/contract/phoneApi';
import type { Locator, Page } from '@playwright/test';

/** Operates the app in a browser by roles and spoken labels. A string name must match exactly. */
export class AppDriver {
  constructor(
    readonly page: Page,
    private readonly appUrl: string,
    private readonly serverUrl: string,
  ) {}

  /** Starts or restarts the app. */
  async launch(): Promise<void> {
    await this.page.goto(`${this.appUrl}/?server=${this.serverUrl}`);
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Finds a row that is not a button. */
  getRow(name: string | RegExp): Locator {
    return this.page.getByRole('group', { name, exact: true });
  }

  getField(name: string | RegExp): Locator {
    return this.page
      .getByLabel(name, { exact: true })
      .and(this.page.locator('input, textarea'))
      .filter({ visible: true });
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  /** Presses the first match of each name in turn. */
  async pressButtons(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) await this.getButton(name).first().click();
  }

  async selectChip(name: string): Promise<void> {
    await this.page.getByRole('radio', { name, exact: true }).click();
  }

  async toggleSwitch(name: string): Promise<void> {
    await this.page.getByRole('switch', { name }).click();
  }

  async signIn({ userId, password }: Credentials): Promise<void> {
    await this.getField('User ID').fill(userId);
    await this.getField('Password').fill(password);
    await this.pressButtons('Sign in');
  }

  async saveTemplate(name: string, body: string): Promise<void> {
    await this.getField('Name').fill(name);
    await this.getField('Message').fill(body);
    await this.pressButtons('Save template');
    await this.getButton('Save template').waitFor({ state: 'detached' });
  }
}
