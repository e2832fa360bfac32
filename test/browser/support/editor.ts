import {expect} from '@playwright/test';
import {findZoneAtHour} from '../../../dev/stack/phones';
import {fillFields, findButton, tapButton} from './screen';

export const addNewArtist = async (phone, name) => {
  await tapButton(phone, 'Add artist');
  await fillFields(phone, {'Artist name': name});
  await tapButton(phone, `New artist “${name}”`);
};

/** Saves the open form, and waits for it to close. */
export const saveForm = async (phone, label) => {
  await tapButton(phone, label);
  await expect(findButton(phone, label)).toBeHidden();
};

/** Sets up an empty backend through the forms. Returns a phone on the events list. */
export const setUpVenueByForm = async (openPhone, backend) => {
  const staff = await backend.createUser({
    displayName: 'Sam Ortiz',
    isStaff: true,
  });
  const phone = await openPhone({user: staff, path: '/me'});
  await tapButton(phone, 'Set up your venue');
  await fillFields(phone, {
    'Venue name': 'The Copper Room',
    'Time zone': findZoneAtHour(12),
    Currency: 'usd',
  });
  await saveForm(phone, 'Save venue');
  await tapButton(phone, 'Events');
  return phone;
};

export const createEventByForm = async (phone, fields) => {
  await tapButton(phone, 'New event');
  await fillFields(phone, fields);
  await saveForm(phone, 'Save event');
};
