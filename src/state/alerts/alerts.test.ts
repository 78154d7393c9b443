import { getAlertTarget } from './alerts';
import { buildAlert } from '../../../test/pprs';

test('a booking’s alert opens the calendar on its day', () => {
  const alert = buildAlert({ targetKind: 'syndicate', targetId: 'id-1', targetDate: '2027-02-06' });

  expect(getAlertTarget(alert)).toMatchObject({
    screen: 'Syndicate',
    params: { syndicateId: 'id-1', date: '2027-02-06' },
  });
});

test('a removed book-out’s alert opens that book-out', () => {
  const alert = buildAlert({ targetKind: 'bookOut', targetId: 'id-1' });

  expect(getAlertTarget(alert)).toMatchObject({
    screen: 'SentBookOut',
    params: { bookOutId: 'id-1' },
  });
});
