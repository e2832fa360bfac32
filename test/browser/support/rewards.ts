import {installFakeWebcam, showToWebcam} from '../../../dev/stack/fakeWebcam';
import {expectImage, fillFields, findText, tapButton} from './screen';

export const SHORT_CODE_PATTERN = /^[A-Z0-9]{3} [A-Z0-9]{3}$/;

export const readShortCode = page =>
  findText(page, SHORT_CODE_PATTERN).textContent();

export const openScanner = (openPhone, staff, options = {}) =>
  openPhone({
    user: staff,
    path: '/scan',
    prepare: installFakeWebcam,
    ...options,
  });

/** Feeds the pixels of the member's screen to the staff phone's camera. */
export const streamScreenToCamera = async (memberPhone, staffPhone) => {
  await expectImage(memberPhone, 'Your member QR code');
  await showToWebcam(staffPhone, await memberPhone.screenshot());
};

export const typeShortCode = async (staffPhone, code) => {
  await tapButton(staffPhone, 'Type code');
  await fillFields(staffPhone, {'Code under their QR': code});
  await tapButton(staffPhone, 'Find member');
};

/** Returns a staff phone that shows `member`'s sheet. */
export const openMemberSheet = async (
  {openPhone, backend, venue, member},
  perkId = null,
) => {
  const staffPhone = await openScanner(openPhone, venue.staff);
  const {shortCode} = await backend.call(member, 'issueQrToken', {perkId});
  await typeShortCode(staffPhone, shortCode);
  return staffPhone;
};

export const tapKeys = async (page, keys) => {
  for (const key of keys) {
    await tapButton(page, key === '.' ? 'Decimal point' : key);
  }
};

export const grantPoints = async (backend, staff, member, ...awards) => {
  for (const points of awards) {
    const scanId = await backend.scanMember(staff, member);
    await backend.call(staff, 'awardPoints', {scanId, points});
  }
};
