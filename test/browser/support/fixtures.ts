import {expect, test as base, type Page} from '@playwright/test';
import {
  createAdminClient,
  type AdminClient,
  type TestUser,
} from '../../../dev/stack/adminClient';
import {
  findZoneAtHour,
  openPhone,
  type PhoneOptions,
} from '../../../dev/stack/phones';
import {resetBackend} from '../../../dev/stack/resetBackend';
import {getNightOf} from '../../../domain/time/nights';
import {stackSettings} from '../../support/stack';

/** What Chromium and Firestore log for a rejected call or a cut connection. */
const EXPECTED_CONSOLE_MESSAGES =
  /Failed to load resource|@firebase\/firestore|Content Security Policy|navigator\.vibrate/;

export interface Venue {
  staff: TestUser;
  timeZone: string;
  tonight: string;
  createContent(kind, fields, id?): Promise<string>;
  createEvent(fields): Promise<string>;
}

interface Fixtures {
  backend: AdminClient;
  /** A venue where it is around noon, far from the 06:00 rollover. */
  venue: Venue;
  member: TestUser;
  openPhone(options?: PhoneOptions): Promise<Page>;
}

const EVENT_TIMES = {doors: '19:00', starts: '20:00', ends: '23:00'};

/** Fails a test if any of its phones logs an error or a warning. */
export const testWithPhones = base.extend<Pick<Fixtures, 'openPhone'>>({
  openPhone: async ({browser}, provide) => {
    const problems = [];
    const watchConsole = page => {
      page.on('pageerror', error => problems.push(error.stack));
      page.on('console', message => {
        if (
          ['error', 'warning'].includes(message.type()) &&
          !EXPECTED_CONSOLE_MESSAGES.test(message.text())
        ) {
          problems.push(message.text());
        }
      });
    };
    await provide(options =>
      openPhone(browser, stackSettings, {
        reducedMotion: 'reduce',
        ...options,
        prepare: page => {
          watchConsole(page);
          return options?.prepare?.(page);
        },
      }),
    );
    await Promise.all(browser.contexts().map(context => context.close()));
    expect(problems).toEqual([]);
  },
});

/** Also starts each test on an empty backend. */
export const test = testWithPhones.extend<Omit<Fixtures, 'openPhone'>>({
  backend: [
    async ({}, provide) => {
      await resetBackend(stackSettings);
      await provide(createAdminClient(stackSettings));
    },
    {auto: true},
  ],
  member: async ({backend}, provide) =>
    provide(await backend.createUser({displayName: 'Maya Okafor'})),
  venue: async ({backend}, provide) => {
    const staff = await backend.createUser({
      displayName: 'Sam Ortiz',
      isStaff: true,
    });
    const timeZone = findZoneAtHour(12);
    const tonight = getNightOf(Date.now(), timeZone);
    await backend.call(staff, 'saveVenue', {
      name: 'The Copper Room',
      timeZone,
      currency: 'USD',
    });
    const createContent = (kind, fields, id) =>
      backend.createContent(staff, kind, fields, id);
    const createEvent = ({id, ...fields}) =>
      createContent('events', {night: tonight, ...EVENT_TIMES, ...fields}, id);
    await provide({staff, timeZone, tonight, createContent, createEvent});
  },
});
