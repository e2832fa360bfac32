// Opens the preview in Chromium as a phone, for tests, benchmarks and screenshots.
import type {Browser, BrowserContextOptions, Page} from '@playwright/test';
import type {DeviceState} from '../browser/device/deviceStore';
import {getOrigin, type StackSettings} from '../stackSettings';

const PHONE_VIEWPORT = {width: 390, height: 844};

export interface PhoneOptions extends BrowserContextOptions {
  user?: {email: string};
  path?: string;
  device?: Partial<DeviceState>;
  /** Runs before the app first loads. */
  prepare?(page: Page): unknown;
}

/** Follows a link in the running app, without restarting it. */
export const openLink = (page: Page, path: string): Promise<void> =>
  page.evaluate(url => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);

export const openPhone = async (
  browser: Browser,
  settings: StackSettings,
  {
    user,
    path = '/',
    device = {},
    prepare,
    ...contextOptions
  }: PhoneOptions = {},
): Promise<Page> => {
  const origin = getOrigin(settings, 'preview');
  const deviceEntry = {
    name: 'device:preview',
    value: JSON.stringify({state: device, version: 0}),
  };
  const context = await browser.newContext({
    baseURL: origin,
    viewport: PHONE_VIEWPORT,
    storageState: {
      cookies: [],
      origins: [{origin, localStorage: [deviceEntry]}],
    },
    ...contextOptions,
  });
  const page = await context.newPage();
  await prepare?.(page);

  await page.goto(user ? '/' : path);
  if (user) {
    await page.evaluate(email => window.phone.signIn(email), user.email);
    await page.waitForFunction(() =>
      ['account/profile', 'catalogue/manifest'].every(key =>
        localStorage.getItem(`app:preview:${key}`),
      ),
    );
    await openLink(page, path);
  }
  return page;
};

export const setDeviceState = (
  page: Page,
  state: Partial<DeviceState>,
): Promise<unknown> =>
  page.evaluate(changes => window.phone.deviceStore.setState(changes), state);

/** Returns a zone where it is now between `hour`:00 and `hour`:59. */
export const findZoneAtHour = (hour: number): string => {
  const offset = ((hour - new Date().getUTCHours() + 36) % 24) - 12;
  // The sign of an Etc zone is the reverse of its offset.
  return `Etc/GMT${offset > 0 ? '-' : '+'}${Math.abs(offset)}`;
};
