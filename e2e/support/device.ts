import {expect, type Page} from '@playwright/test';

import type {TestServer} from '../../__tests__/support/server';
import type {User} from '../../models/account';
import {expectAccessible} from './accessibility';

export const PASSWORD = 'a long test password';

type Tab = 'Activity' | 'For You' | 'Geysers' | 'Predictions' | 'Webcam';
type MenuItem = 'Data Manager' | 'Settings' | 'Account';

/** One phone: a browser profile with its own storage, used as a person would use it. */
export class Device {
  constructor(
    readonly page: Page,
    private readonly server: TestServer,
    /** Must be empty when the test ends. A test that provokes a fault takes it out. */
    readonly faults: string[],
  ) {}

  get context() {
    return this.page.context();
  }

  /** Screens further down the stack stay in the page, so these see only what is visible. */
  button(name: string | RegExp) {
    return this.page.getByRole('button', {name, exact: true});
  }

  field(label: string | RegExp) {
    return this.page.getByLabel(label, {exact: true}).filter({visible: true});
  }

  text(text: string | RegExp) {
    return this.page.getByText(text).filter({visible: true});
  }

  async open() {
    await this.page.goto('/');
  }

  /** Ends the app and starts it again, with what it had stored. It works offline too. */
  async restart() {
    await this.page.reload();
  }

  /** Airplane mode. The app counts as installed only once the browser has its offline copy. */
  async goOffline() {
    await this.page.evaluate(
      async () => void (await navigator.serviceWorker.ready),
    );
    await this.context.setOffline(true);
  }

  /** Offline, with no sync still running: one that ends after a jump of the clock takes the later time. */
  async settleOffline() {
    await this.goOffline();
    await this.restart();
    await expect(this.text(/^Offline – /)).toBeVisible();
    // An icon is empty until its font has loaded, and a jump would time that out.
    await expect(this.button('Menu')).toHaveText(/\S/);
  }

  async goOnline() {
    await this.context.setOffline(false);
  }

  /** Opens the app and goes through its first launch, to Activity. */
  async onboard({download = true} = {}) {
    if (this.page.url() === 'about:blank') {
      await this.open();
    }
    await this.button(
      download ? 'Download the last 7 days' : 'Skip for now',
    ).click();
    await this.button('Not now').click();
    await expect(this.page.getByRole('tab', {name: 'Activity'})).toBeVisible();
  }

  async openTab(name: Tab) {
    await this.page.getByRole('tab', {name}).click();
  }

  async openFromMenu(item: MenuItem) {
    await this.button('Menu').click();
    await this.page
      .getByRole('dialog', {name: 'Menu'})
      .getByText(item, {exact: true})
      .click();
  }

  async goBack() {
    await this.button('Back').click();
  }

  /** From a tab and back to it. Without `user`, it makes a new account: Observer A, then B. */
  async signIn(user?: User) {
    user ??= (await this.server.createAccount({password: PASSWORD})).user;
    await this.openFromMenu('Account');
    await this.button('Sign in').click();
    await this.field('Email').fill(user.email);
    await this.field('Password').fill(PASSWORD);
    await this.button('Sign in').click();
    await this.leaveAccount();
    return user;
  }

  /** From a tab and back to it, with the mailed code. */
  async signUp({fullName, email}: Omit<User, 'id'>) {
    await this.openFromMenu('Account');
    await this.button('Create an account').click();
    await this.field('Full name').fill(fullName);
    await this.field('Email').fill(email);
    await this.field('Password').fill(PASSWORD);
    await this.button('Create account').click();
    await expect(() => this.server.mailedCode(email)).toPass({timeout: 15_000});
    await this.field('8-digit code').fill(this.server.mailedCode(email));
    await this.button('Confirm email').click();
    await this.leaveAccount();
  }

  expectAccessible() {
    return expectAccessible(this.page);
  }

  private async leaveAccount() {
    await expect(this.button('Sign out')).toBeVisible();
    await this.goBack();
  }
}
