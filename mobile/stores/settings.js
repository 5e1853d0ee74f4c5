import { applyLanguage } from '../utils/wording/i18n';
import { persistedStore } from './persistedStore';

// A null language or colour scheme follows the device; a null navigator is asked for at first use.
export const useSettings = persistedStore(
  'settings',
  {
    disclaimerAccepted: false,
    language: null,
    colorScheme: null,
    navigator: null,
  },
  { keep: 'device' },
);

useSettings.subscribe(({ language }) => applyLanguage(language));
