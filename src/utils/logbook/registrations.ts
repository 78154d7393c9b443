/** Upper-cases a registration and restores the hyphen of a UK one: `gabcd` becomes `G-ABCD`. */
export function normaliseRegistration(text: string): string {
  return text
    .trim()
    .toUpperCase()
    .replace(/^G[ -]?([A-Z]{4})$/, 'G-$1');
}
