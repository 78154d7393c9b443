import { readFile } from 'node:fs/promises';

import type { Phone } from './phone';

export async function openLogbookMenuItem(phone: Phone, name: RegExp) {
  await phone.pressButton('More options');
  await phone.pressSheetButton(name);
}

export async function chooseFile(phone: Phone, name: string, content: string | Buffer) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.pressButton(/^Choose (a|another) file$/);
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

/** Presses a share button and returns the text of the file, which the preview downloads. */
export async function readSharedFile(phone: Phone, buttonName: string) {
  const download = phone.page.waitForEvent('download');
  await phone.pressButton(buttonName);
  return readFile(await (await download).path(), 'utf8');
}
