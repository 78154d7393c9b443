import { createNoticeValues, noticeSchema } from './noticeForm';

const VALUES = { ...createNoticeValues(undefined, '2027-03-28'), text: 'Ground soft' };

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-03-20T12:00:00Z') }));

test('a notice without times covers the whole UK day, across a clock change', () => {
  expect(noticeSchema.parse(VALUES)).toEqual({
    text: 'Ground soft',
    validFrom: '2027-03-28T00:00:00Z',
    validUntil: '2027-03-28T23:00:00Z',
  });
});

test.each([null, '2027-06-02T23:00:00Z', '2027-06-02T16:30:00Z'])(
  'an edited notice keeps its end of %j',
  (validUntil) => {
    const notice = { text: 'No fuel', validFrom: '2027-06-01T08:00:00Z', validUntil };

    expect(noticeSchema.parse(createNoticeValues(notice, '2027-03-20'))).toEqual(notice);
  },
);

test.each([
  [{ fromTime: '1400', untilTime: '0900' }, 'It must end after it starts'],
  [{ fromDate: '2027-03-01', untilDate: '2027-03-02' }, 'That has already passed'],
  [{ untilDate: '', untilTime: '1700' }, 'Pick a date'],
])('validity %j is refused with %j', (values, expected) => {
  expect(noticeSchema.safeParse({ ...VALUES, ...values }).error.issues[0].message).toBe(expected);
});
