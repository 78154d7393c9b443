import AsyncStorage from '@react-native-async-storage/async-storage';
import type { StateStorage } from 'zustand/middleware';

import { createTaskQueue } from '../../utils/taskQueue';

// Android reads about 2 MB a key, and a UTF-16 code unit takes up to three bytes in UTF-8.
const MAX_CHUNK_LENGTH = 500_000;
const MAX_SINGLE_UNIT_CODE_POINT = 0xffff;

/** Names the chunks of the current value. Writes alternate between two slots. */
interface Manifest {
  slot: 'a' | 'b';
  chunkCount: number;
}

function splitText(text: string): string[] {
  const chunks = [];
  let start = 0;
  while (start < text.length) {
    let end = start + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair would not survive the conversion to UTF-8.
    if ((text.codePointAt(end - 1) ?? 0) > MAX_SINGLE_UNIT_CODE_POINT) end -= 1;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

function getChunkKey(key: string, { slot }: Manifest, index: number): string {
  return `${key}:${slot}:${index}`;
}

function listChunkKeys(key: string, manifest: Manifest): string[] {
  return Array.from({ length: manifest.chunkCount }, (_, index) =>
    getChunkKey(key, manifest, index),
  );
}

async function readManifest(key: string): Promise<Manifest | null> {
  const json = await AsyncStorage.getItem(key);
  return json === null ? null : (JSON.parse(json) as Manifest);
}

async function readValue(key: string): Promise<string | null> {
  const manifest = await readManifest(key);
  if (!manifest) return null;
  const chunks = await Promise.all(
    listChunkKeys(key, manifest).map((chunkKey) => AsyncStorage.getItem(chunkKey)),
  );
  return chunks.length === 0 || chunks.includes(null) ? null : chunks.join('');
}

/** The manifest is written last, so an interrupted write leaves the previous value whole. */
async function writeValue(key: string, value: string): Promise<void> {
  const previous = await readManifest(key);
  const chunks = splitText(value);
  const manifest: Manifest = {
    slot: previous?.slot === 'a' ? 'b' : 'a',
    chunkCount: chunks.length,
  };
  for (const [index, chunk] of chunks.entries()) {
    await AsyncStorage.setItem(getChunkKey(key, manifest, index), chunk);
  }
  await AsyncStorage.setItem(key, JSON.stringify(manifest));
  if (previous?.chunkCount) await AsyncStorage.multiRemove(listChunkKeys(key, previous));
}

const enqueueTask = createTaskQueue();

/** AsyncStorage for a value that is too large for one key. */
export const chunkedStorage: StateStorage = {
  getItem: (key) => enqueueTask(() => readValue(key)),
  setItem: (key, value) => enqueueTask(() => writeValue(key, value)),
  removeItem: (key) => enqueueTask(() => writeValue(key, '')),
};
