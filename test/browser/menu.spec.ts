import {expect} from '@playwright/test';
import {listFieldValues} from './support/documents';
import {test} from './support/fixtures';
import {setOffline} from './support/network';
import {
  expectText,
  fillFields,
  findByRole,
  findField,
  findText,
  tapButton,
  tapTab,
} from './support/screen';

const createItems = async (venue, items) => {
  for (const [sortOrder, item] of items.entries()) {
    await venue.createContent('menuItems', {
      section: 'drinks',
      priceCents: 750,
      sortOrder,
      ...item,
    });
  }
};

test('the price field reads each way of typing 25.40', async ({
  openPhone,
  backend,
  venue,
}) => {
  const phone = await openPhone({
    user: venue.staff,
    path: '/manage/menuItems/edit',
  });
  for (const price of ['25.40', '25,40', '$25.40', ' 25.4 ']) {
    await fillFields(phone, {Name: 'Platter', Price: price});
    await tapButton(phone, 'Save and add another');
    await expect(findField(phone, 'Name')).toHaveValue('');
  }
  expect(await listFieldValues(backend, 'menuItems', 'priceCents')).toEqual([
    2540, 2540, 2540, 2540,
  ]);
});

test('the price field asks what 1,250 means', async ({openPhone, venue}) => {
  const phone = await openPhone({
    user: venue.staff,
    path: '/manage/menuItems/edit',
  });
  await fillFields(phone, {Name: 'Magnum', Price: '1,250'});
  await tapButton(phone, 'Save item');
  await expectText(phone, /^Do you mean 1250 or 1\.25\?/);
});

test('one tap marks an item sold out on an open menu', async ({
  openPhone,
  venue,
}) => {
  await createItems(venue, [{name: 'Lager'}]);
  const guestPhone = await openPhone({path: '/menu'});
  const staffPhone = await openPhone({
    user: venue.staff,
    path: '/manage/menuItems',
  });
  await findByRole(staffPhone, 'switch', 'Lager available').click();
  await expectText(guestPhone, 'Sold out');
});

test('staff move an item up the menu', async ({openPhone, venue}) => {
  await createItems(venue, [
    {name: 'Drink A'},
    {name: 'Drink B'},
    {name: 'Drink C'},
  ]);
  const phone = await openPhone({user: venue.staff, path: '/manage/menuItems'});
  await tapButton(phone, 'Reorder');
  await tapButton(phone, 'Move Drink C up');
  await tapButton(phone, 'Move Drink C up');
  await expect(findText(phone, /^Drink .$/)).toHaveText([
    'Drink C',
    'Drink A',
    'Drink B',
  ]);
});

test('a tag filters the menu', async ({openPhone, venue}) => {
  await createItems(venue, [
    {name: 'Drink A', tags: ['Vegan']},
    {name: 'Drink B'},
  ]);
  const phone = await openPhone({path: '/menu'});
  await findByRole(phone, 'radio', 'Vegan').click();
  await expect(findText(phone, /^Drink .$/)).toHaveText(['Drink A']);
});

test('a tab jumps to its section', async ({openPhone, venue}) => {
  await createItems(venue, [
    {name: 'Lager', description: 'Line\n'.repeat(60)},
    {name: 'Fries', section: 'bites'},
  ]);
  const phone = await openPhone({path: '/menu'});
  await tapTab(phone, 'Bites');
  await expect(findText(phone, 'Fries')).toBeInViewport();
});

test('the menu opens offline after a restart', async ({openPhone, venue}) => {
  await createItems(venue, [{name: 'Lager'}]);
  const phone = await openPhone({path: '/menu'});
  await expectText(phone, 'Lager');
  await setOffline(phone, true);
  await phone.reload();
  await expectText(phone, '$7.50');
});
