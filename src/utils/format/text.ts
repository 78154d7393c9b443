/** Shown in place of a figure that is not known. */
export const UNKNOWN_VALUE = '–';

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Replaces each space in `text` with a no-break space. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}
