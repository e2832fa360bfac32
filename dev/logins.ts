export const TEST_PASSWORD = 'houselights';

export const TEST_LOGINS = {
  member: {email: 'member@houselights.test', displayName: 'Maya Okafor'},
  vip: {email: 'vip@houselights.test', displayName: 'Theo Marsh'},
  staff: {
    email: 'staff@houselights.test',
    displayName: 'Sam Ortiz',
    isStaff: true,
  },
};
