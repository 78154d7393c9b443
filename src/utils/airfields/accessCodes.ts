const GROUP_LENGTH = 4;

export const FORMATTED_ACCESS_CODE_LENGTH = 2 * GROUP_LENGTH + 1;

/** Formats a stored, typed or pasted code: `abcd 2345` becomes `ABCD-2345`. */
export function formatAccessCode(text: string): string {
  const code = text.toUpperCase().replace(/[^A-Z0-9]/g, '');
  return [code.slice(0, GROUP_LENGTH), code.slice(GROUP_LENGTH, 2 * GROUP_LENGTH)]
    .filter(Boolean)
    .join('-');
}
