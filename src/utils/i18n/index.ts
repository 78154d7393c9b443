import { createInstance } from 'i18next';

import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en-GB',
  fallbackLng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React renders strings as text, so HTML escaping would show entities on screen.
  interpolation: { escapeValue: false },
});

/** For code outside components, which use `useTranslation`. */
export const { t } = i18n;
