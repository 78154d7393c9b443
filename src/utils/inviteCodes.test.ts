import { extractInviteCode } from './inviteCodes';

test.each([
  ['te', 'TE'],
  ['team 2468', 'TEAM2468'],
  ['Join CHIPMUNK on Chocks to book G-DEMO. Enter the code TEAM2468.', 'TEAM2468'],
])('the code in "%s" is %s', (text, expectedCode) => {
  expect(extractInviteCode(text, 8)).toBe(expectedCode);
});
