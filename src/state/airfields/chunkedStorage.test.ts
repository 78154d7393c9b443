import AsyncStorage from '@react-native-async-storage/async-storage';
import { Buffer } from 'node:buffer';

import { chunkedStorage } from './chunkedStorage';

async function listStoredValues() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.filter(([key]) => key.startsWith('guide')).map(([, value]) => value);
}

test('no key holds 2 MB of a larger value', async () => {
  await chunkedStorage.setItem('guide', '’'.repeat(1_200_000));

  const byteCounts = (await listStoredValues()).map((value) => Buffer.byteLength(value));

  expect(Math.max(...byteCounts)).toBe(1_500_000);
});

test('a chunk boundary does not split a surrogate pair', async () => {
  await chunkedStorage.setItem('guide', `${'x'.repeat(499_999)}\u{1F6E9}`);

  expect((await listStoredValues()).includes('\u{1F6E9}')).toBe(true);
});

test('a write that fails after its first chunk leaves the previous value whole', async () => {
  await chunkedStorage.setItem('guide', 'previous');
  const setItem = jest.mocked(AsyncStorage.setItem);
  setItem.mockImplementationOnce(setItem.getMockImplementation());
  setItem.mockRejectedValueOnce(new Error('Disk full'));

  await expect(chunkedStorage.setItem('guide', 'x'.repeat(600_000))).rejects.toThrow('Disk full');

  expect(await chunkedStorage.getItem('guide')).toBe('previous');
});

test('a replaced value leaves only its manifest and its own chunk', async () => {
  await chunkedStorage.setItem('guide', 'x'.repeat(1_200_000));

  await chunkedStorage.setItem('guide', 'small');

  expect(await listStoredValues()).toHaveLength(2);
});
