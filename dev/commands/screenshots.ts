// Remakes the README's pictures from the demo venue.
import {chromium, type Page} from '@playwright/test';
import {seedDemoVenue} from '../demo/seed';
import {installFakeWebcam, showToWebcam} from '../stack/fakeWebcam';
import {findZoneAtHour, openLink, openPhone} from '../stack/phones';
import {getChromiumOptions} from '../stack/prerequisites';
import {runWithStack} from '../stack/runStack';

const OUTPUT_DIRECTORY = 'docs/screenshots';
const ANIMATION_DELAY_MS = 1000;
const SHOWTIME_HOUR = 21;

const SCREENS = [
  {name: 'tonight', path: '/', readyText: 'On now'},
  {name: 'calendar', path: '/calendar', readyText: 'From tonight'},
  {name: 'booth', path: '/booth', readyText: 'Copper wave'},
  {name: 'me', path: '/me', readyText: 'See all'},
  {name: 'qr', path: '/qr', readyText: 'Not scanning?'},
];

const saveScreenshot = async (page: Page, name: string) => {
  await page.waitForTimeout(ANIMATION_DELAY_MS);
  await page.screenshot({path: `${OUTPUT_DIRECTORY}/${name}.png`});
};

runWithStack({previewMode: 'production'}, async settings => {
  const {member, staff} = await seedDemoVenue(
    settings,
    findZoneAtHour(SHOWTIME_HOUR),
  );
  const browser = await chromium.launch(getChromiumOptions());
  const memberPhone = await openPhone(browser, settings, {user: member});
  for (const {name, path, readyText} of SCREENS) {
    await openLink(memberPhone, path);
    await memberPhone.getByText(readyText).waitFor();
    await saveScreenshot(memberPhone, name);
  }

  const staffPhone = await openPhone(browser, settings, {
    user: staff,
    path: '/scan',
    prepare: installFakeWebcam,
  });
  await showToWebcam(staffPhone, await memberPhone.screenshot());
  for (const name of ['2', '5', 'Decimal point', '4', '0']) {
    await staffPhone.getByRole('button', {name, exact: true}).click();
  }
  await saveScreenshot(staffPhone, 'award');
  await browser.close();
  console.log(`Saved the screenshots to ${OUTPUT_DIRECTORY}.`);
});
