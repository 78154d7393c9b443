/** The names that an airfield's `pprFormUrlTemplate` may contain in braces. */
export const FORM_URL_PLACEHOLDERS = [
  'name',
  'email',
  'phone',
  'registration',
  'type',
  'origin',
  'pob',
  'date',
  'eta',
  'etd',
] as const;

export type FormUrlValues = Record<(typeof FORM_URL_PLACEHOLDERS)[number], string>;

/** Replaces each placeholder in `template` with its percent-encoded value. */
export function fillFormUrl(template: string, values: FormUrlValues): string {
  return FORM_URL_PLACEHOLDERS.reduce(
    (url, name) => url.replaceAll(`{${name}}`, encodeURIComponent(values[name])),
    template,
  );
}
