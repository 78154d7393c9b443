import { getDocumentAsync } from 'expo-document-picker';
import { Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { nativeFiles } from './files';

const mockContentByUri = new Map();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: { list: jest.fn(), toString: () => 'file:///cache' } },
  File: jest.fn((...segments) => {
    const uri = segments.join('/');
    return {
      uri,
      bytes: async () => mockContentByUri.get(uri),
      create: () => mockContentByUri.set(uri, ''),
      write: (text) => mockContentByUri.set(uri, text),
      move: async (target) => mockContentByUri.set(target.uri, mockContentByUri.get(uri)),
    };
  }),
}));

function getSharedFile() {
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  return { uri, mimeType, content: mockContentByUri.get(uri) };
}

test('a picked file gives its bytes', async () => {
  mockContentByUri.set('file:///picked', Uint8Array.of(65, 66));
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'flights.csv', uri: 'file:///picked' }] });

  const file = await nativeFiles.pickFile();

  expect(await file.readBytes()).toEqual(Uint8Array.of(65, 66));
});

test.each([
  ['pickFile', getDocumentAsync],
  ['pickImage', launchImageLibraryAsync],
])('%s gives null when the picker is cancelled', async (methodName, openPicker) => {
  openPicker.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeFiles[methodName]()).toBeNull();
});

test('text is shared as a named file', async () => {
  await nativeFiles.shareTextFile({ name: 'flights.csv', mimeType: 'text/csv', text: 'Date' });

  expect(getSharedFile()).toEqual({
    uri: 'file:///cache/flights.csv',
    mimeType: 'text/csv',
    content: 'Date',
  });
});

test.each([
  ['flights-2026-01-01-to-2026-12-31.csv', 1],
  ['2026-06-06-EGBJ-EGBW.gpx', 1],
  ['logbook.pdf', 1],
  ['DocumentPicker', 1],
  ['ImagePicker', 1],
  ['Print', 1],
  ['ExponentAsset-1a2b.ttf', 0],
])('deleting cached files deletes %s %i times', async (name, expectedCount) => {
  const entry = { name, delete: jest.fn() };
  Paths.cache.list.mockReturnValue([entry]);

  await nativeFiles.deleteCachedFiles();

  expect(entry.delete).toHaveBeenCalledTimes(expectedCount);
});

test('a printed PDF is shared under its own name', async () => {
  mockContentByUri.set('file:///print/1.pdf', '%PDF');
  printToFileAsync.mockResolvedValue({ uri: 'file:///print/1.pdf' });

  await nativeFiles.sharePdf({ name: 'logbook.pdf', html: '<p></p>' });

  expect(getSharedFile()).toEqual({
    uri: 'file:///cache/logbook.pdf',
    mimeType: 'application/pdf',
    content: '%PDF',
  });
});
