import { applyLanguage, i18n } from '../utils/wording/i18n';
import { hideToast } from './messages/toast';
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
// A toast is worded once, when it is shown.
i18n.on('languageChanged', hideToast);
