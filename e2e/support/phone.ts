import { test as base, expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { APP_URL, SERVER_URL } from './addresses';
import { createSession } from './server';

type Name = string | RegExp;

/** One browser context running the app. A string name matches exactly. */
export class Phone {
  /** A fault sets this, since an event from the server would make the screen current again. */
  isSocketBlocked = false;
  private readonly pendingRequests = new Set();

  constructor(
    readonly page: Page,
    readonly session,
  ) {
    page.on('request', (request) => {
      if (request.url().startsWith(SERVER_URL)) this.pendingRequests.add(request);
    });
    page.on('requestfinished', (request) => this.pendingRequests.delete(request));
    page.on('requestfailed', (request) => this.pendingRequests.delete(request));
  }

  getControl(role: Parameters<Page['getByRole']>[0], name: Name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  /** Ignores the screens that the navigator keeps mounted behind the visible one. */
  getText(text: Name) {
    const exposedElement = this.page.locator(':not([aria-hidden="true"] *)');
    return this.page.getByText(text, { exact: true }).and(exposedElement).first();
  }

  pressButton(name: Name) {
    return this.getControl('button', name).click();
  }

  /** Presses a button inside the top sheet. */
  pressSheetButton(name: Name) {
    return this.page.getByRole('dialog').last().getByRole('button', { name, exact: true }).click();
  }

  /** Selects a tab of the tab bar or of a segmented control. */
  selectTab(name: Name) {
    return this.getControl('tab', name).click();
  }

  fillField(label: Name, text: string) {
    return this.getControl('textbox', label).or(this.getControl('searchbox', label)).fill(text);
  }

  /** Drops the server's messages while `isSocketBlocked`. Call it before the app loads. */
  interceptSocket() {
    return this.page.routeWebSocket(/\/api\/v1\/socket$/, (socket) => {
      socket.connectToServer().onMessage((message) => {
        if (!this.isSocketBlocked) socket.send(message);
      });
    });
  }

  /** Cuts off the server. The app itself still loads, as it does from a phone's storage. */
  async goOffline() {
    this.isSocketBlocked = true;
    await this.page.route(`${SERVER_URL}/**`, (route) => route.abort('internetdisconnected'));
  }

  async goOnline() {
    this.isSocketBlocked = false;
    await this.page.unrouteAll();
    await this.returnToForeground();
  }

  /** Makes the app refresh its data, as it does after being in the background. */
  async returnToForeground() {
    await this.page.evaluate(() => {
      for (const value of ['hidden', 'visible']) {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      }
    });
  }

  waitUntilRequestsEnd() {
    return expect.poll(() => this.pendingRequests.size, { intervals: [50] }).toBe(0);
  }

  /** The app stores its query cache at most once a second. */
  async waitUntilCacheIsStored() {
    const startMs = Date.now();
    await this.returnToForeground();
    await this.page.waitForFunction(
      (minTimestamp) => JSON.parse(localStorage.queryCache ?? '{}').timestamp >= minTimestamp,
      startMs,
      { polling: 100 },
    );
  }

  async restartApp() {
    await this.page.reload();
  }
}

interface PhoneOptions {
  /** Starts signed in with this address. Without it, the user is a guest. */
  email?: string;
  tab?: string;
  isFirstRun?: boolean;
  timezoneId?: string;
}

function buildStorageState(session, isFirstRun) {
  const items = {
    serverUrl: SERVER_URL,
    preferences: JSON.stringify({ state: { hasAcceptedNotice: !isFirstRun }, version: 0 }),
    ...(session && {
      'secure:session': JSON.stringify({ ...session, installationId: randomUUID() }),
    }),
  };
  const localStorage = Object.entries(items).map(([name, value]) => ({ name, value }));
  return { cookies: [], origins: [{ origin: APP_URL, localStorage }] };
}

/** Adds `openPhone`, and fails a test in which the app throws or logs an error. */
export const test = base.extend<{ openPhone(options?: PhoneOptions): Promise<Phone> }>({
  openPhone: async ({ browser }, provideFixture) => {
    const contexts = [];
    const appErrors = [];

    await provideFixture(
      async ({ email, tab, isFirstRun = false, timezoneId = 'Europe/London' } = {}) => {
        const session = email && (await createSession(email));
        const context = await browser.newContext({
          timezoneId,
          storageState: buildStorageState(session, isFirstRun),
        });
        contexts.push(context);
        const page = await context.newPage();
        page.on('pageerror', (error) => appErrors.push(error.stack));
        page.on('console', (message) => {
          const isNetworkFailure = /^(Failed to load resource|WebSocket connection)/.test(
            message.text(),
          );
          if (message.type() === 'error' && !isNetworkFailure) appErrors.push(message.text());
        });
        const phone = new Phone(page, session);
        await phone.interceptSocket();
        await page.goto('/');
        if (tab) await phone.selectTab(tab);
        return phone;
      },
    );

    await Promise.all(contexts.map((context) => context.close()));
    expect(appErrors).toEqual([]);
  },
});

export { expect };
