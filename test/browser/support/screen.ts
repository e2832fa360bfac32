// Finds and operates controls as a user does: by role, label and visible text.
import {expect} from '@playwright/test';
import {TEST_PASSWORD} from '../../../dev/logins';

/** An inactive tab stays in the layout, behind the active one. */
const keepDisplayed = (page, locator) =>
  locator
    .and(page.locator(':not([aria-hidden=true] *)'))
    .filter({visible: true});

export const findByRole = (page, role, name) =>
  page.getByRole(role, {name, exact: true});
export const findButton = (page, name) => findByRole(page, 'button', name);
export const findField = (page, name) =>
  keepDisplayed(
    page,
    page.getByLabel(name, {exact: true}).and(page.locator('input, textarea')),
  );
export const findText = (page, text) =>
  keepDisplayed(page, page.getByText(text, {exact: true}));

export const tapButton = (page, name) => findButton(page, name).click();
export const tapTab = (page, name) => findByRole(page, 'tab', name).click();

export const fillFields = async (page, values) => {
  for (const [label, value] of Object.entries(values)) {
    await findField(page, label).fill(value);
  }
};

export const expectText = (page, text) =>
  expect(findText(page, text).first()).toBeVisible();
export const expectNoText = (page, text) =>
  expect(findText(page, text)).toHaveCount(0);
export const expectImage = (page, label) =>
  expect(findByRole(page, 'img', label).first()).toBeVisible();

export const chooseFile = async (page, buttonName, file) => {
  const whenChooserOpens = page.waitForEvent('filechooser');
  await tapButton(page, buttonName);
  await (await whenChooserOpens).setFiles(file);
};

export const swipeLeft = async (page, locator) => {
  const {x, y, width, height} = await locator.boundingBox();
  const [startX, startY] = [x + width / 2, y + height / 2];
  await page.mouse.move(startX, startY);
  await page.mouse.down();
  await page.mouse.move(startX - 120, startY, {steps: 8});
  await page.mouse.up();
};

export const signIn = async (page, email, password = TEST_PASSWORD) => {
  await fillFields(page, {Email: email, Password: password});
  await tapButton(page, 'Sign in');
};

/** Starts from the Me tab. */
export const signOut = async page => {
  await tapButton(page, /^Settings/);
  await tapButton(page, 'Sign out');
  await tapButton(page, 'Sign out of this phone');
  await expectText(page, 'Come on in');
};

export const readDeviceState = page =>
  page.evaluate(() => window.phone.deviceStore.getState());
