import { t } from '../i18n';
import type { en } from '../i18n/en';

export const MAX_FILE_BYTES = 20 * 1024 * 1024;
export const MAX_ROW_COUNT = 50_000;

type RefusalReason = keyof typeof en.logbookImport.refusals;

/** Why a whole file cannot be imported. */
export interface Refusal {
  refusalReason: RefusalReason;
  lineNumber?: number;
}

const FILE_SIGNATURES: [signature: string, reason: RefusalReason][] = [
  ['PK\x03\x04', 'workbook'],
  ['\xD0\xCF\x11\xE0', 'workbook'],
  ['%PDF', 'pdf'],
  ['\xFF\xFE', 'utf16'],
  ['\xFE\xFF', 'utf16'],
];

/** Recognises a file that is not delimited text by its size and its first bytes. */
export function findFileRefusal(bytes: Uint8Array): Refusal | null {
  if (bytes.length > MAX_FILE_BYTES) return { refusalReason: 'tooLarge' };
  const prefix = String.fromCharCode(...bytes.subarray(0, 64));
  const match = FILE_SIGNATURES.find(([signature]) => prefix.startsWith(signature));
  if (match) return { refusalReason: match[1] };
  const isMarkupOrJson = /^\s*(<|\{|\[\s*\{)/.test(prefix);
  const isBinary = /\0[^]*\0/.test(prefix);
  return isMarkupOrJson || isBinary ? { refusalReason: 'notALogbook' } : null;
}

export function describeRefusal({ refusalReason, lineNumber }: Refusal): {
  title: string;
  message: string;
} {
  return {
    title: t(`logbookImport.refusals.${refusalReason}.title`),
    message: t(`logbookImport.refusals.${refusalReason}.message`, { lineNumber }),
  };
}
