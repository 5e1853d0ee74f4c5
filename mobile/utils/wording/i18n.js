// Hermes has no Intl.PluralRules, and without it Russian plurals silently come out wrong.
import 'intl-pluralrules';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import en from '../../locales/en';
import ru from '../../locales/ru';

export const LANGUAGE_NAMES = { ru: 'Русский', en: 'English' };

function deviceLanguage() {
  const known = getLocales().find(({ languageCode }) => languageCode in LANGUAGE_NAMES);
  return known?.languageCode ?? 'en';
}

export const i18n = createInstance().use(initReactI18next);

i18n.init({
  resources: { en: { translation: en }, ru: { translation: ru } },
  lng: deviceLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  // React Native draws strings as text, so escaping would only show entities.
  interpolation: { escapeValue: false },
});

/** A null `language` follows the device. */
export function applyLanguage(language) {
  const next = language ?? deviceLanguage();
  if (next !== i18n.language) i18n.changeLanguage(next);
}
