/** The code in `text`, which is either what has been typed so far or a whole pasted invitation. */
export function extractInviteCode(text: string, codeLength: number): string {
  // An invitation ends with its code.
  const pastedCode = text.match(new RegExp(`\\b[A-Z\\d]{${codeLength}}\\b`, 'g'))?.at(-1);
  return pastedCode ?? text.replace(/[^a-z\d]/gi, '').toUpperCase();
}
