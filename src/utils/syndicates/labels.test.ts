import { describeFuel } from './labels';
import { DEFAULT_UNITS } from '../format/units';

test('fuel follows the unit setting', () => {
  expect(describeFuel('100.00', { ...DEFAULT_UNITS, fuel: 'US gal' })).toBe('26.4 US gal');
});
