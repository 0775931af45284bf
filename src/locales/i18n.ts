import {createInstance} from 'i18next';

import {en} from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: {en: {translation: en}},
  initAsync: false,
  // Text is never parsed as markup, so escaping would only show entities.
  interpolation: {escapeValue: false},
});

// The built-in formatter creates and keeps an Intl.NumberFormat for each
// distinct value, and on Hermes each of those is a platform object.
const numberFormat = new Intl.NumberFormat(i18n.language);
i18n.services.formatter?.add('number', value => numberFormat.format(value));
