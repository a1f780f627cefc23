import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import map from './en/map.json';
import result from './en/result.json';
import river from './en/river.json';
import search from './en/search.json';

const en = { map, result, river, search };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof en;
  }
}

// React escapes what it renders, so i18next must not.
void i18next.use(initReactI18next).init({
  lng: getLocales()[0].languageTag,
  fallbackLng: 'en',
  resources: { en },
  initAsync: false,
  interpolation: { escapeValue: false },
});
