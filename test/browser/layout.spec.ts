import AxeBuilder from '@axe-core/playwright';
import {expect} from '@playwright/test';
import {seedDemoVenue} from '../../dev/demo/seed';
import {createAdminClient} from '../../dev/stack/adminClient';
import {findZoneAtHour} from '../../dev/stack/phones';
import {resetBackend} from '../../dev/stack/resetBackend';
import {stackSettings} from '../support/stack';
import {testWithPhones as test} from './support/fixtures';
import {enlargeText, findLayoutFaults} from './support/layoutChecks';
import {applyLongestNames} from './support/longText';
import {visitAllScreens} from './support/visitAllScreens';

let users;

test.describe.configure({timeout: 400_000});

test.beforeAll(async () => {
  await resetBackend(stackSettings);
  users = await seedDemoVenue(stackSettings, findZoneAtHour(21));
});

/** Returns the faults of every screen. Set SCREENSHOTS=1 to keep a picture of each. */
const collectFaults = async (openPhone, phoneOptions, findFaults) => {
  const faults = [];
  let screenIndex = 100;
  await visitAllScreens(
    openPhone,
    users,
    phoneOptions,
    async (phone, screenName) => {
      // Outlasts a sheet's 280 ms fade, during which contrast is low.
      await phone.waitForTimeout(300);
      await expect(
        phone.getByRole('progressbar', {name: /^(Loading|Getting)/}),
      ).toHaveCount(0);
      faults.push(
        ...(await findFaults(phone)).map(fault => `${screenName}: ${fault}`),
      );
      if (process.env.SCREENSHOTS) {
        await phone.screenshot({
          path: test.info().outputPath(`${screenIndex++}.png`),
        });
      }
    },
  );
  return faults;
};

const findSeriousViolations = async page => {
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .options({resultTypes: ['violations']})
    .analyze();
  return violations
    .filter(({impact}) => ['serious', 'critical'].includes(impact))
    .map(
      ({id, nodes}) =>
        `${id} ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '')}`,
    );
};

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds nothing serious on any screen in the ${colorScheme} theme`, async ({
    openPhone,
  }) => {
    expect(
      await collectFaults(openPhone, {colorScheme}, findSeriousViolations),
    ).toEqual([]);
  });
}

const LAYOUTS = [
  {
    name: 'a small phone',
    viewport: {width: 320, height: 568},
    colorScheme: 'light',
  },
  {name: 'a tablet', viewport: {width: 1024, height: 768}, colorScheme: 'dark'},
];

for (const {name, ...phoneOptions} of LAYOUTS) {
  test(`nothing is clipped on ${name} with the longest names and large text`, async ({
    openPhone,
  }) => {
    await applyLongestNames(createAdminClient(stackSettings));
    const faults = await collectFaults(openPhone, phoneOptions, async phone => {
      await phone.evaluate(enlargeText, 1.3);
      return phone.evaluate(findLayoutFaults);
    });
    expect(faults).toEqual([]);
  });
}
