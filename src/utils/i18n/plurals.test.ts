afterEach(() => jest.restoreAllMocks());

test.each([
  [1, '1 flight'],
  [2, '2 flights'],
])('a count of %d is worded without Intl.PluralRules, which Hermes lacks', (count, expected) => {
  jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });
  const { t } = jest.requireActual('.');

  expect(t('logbook.flightCount', { count })).toBe(expected);
});
