import { network } from '../device/network';
import { applyLanguage, i18n } from '../utils/wording/i18n';
import { choose } from './messages/dialog';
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

/** Asks for a setting among `values`, each named by `titleOf`. Gives undefined on cancel. */
export async function chooseSetting(name, { values, titleOf, ...question }) {
  const current = useSettings.getState()[name];
  const options = values.map((value) => ({
    value,
    title: titleOf(value),
    selected: value === current,
  }));
  const chosen = await choose({ ...question, options });
  if (chosen !== undefined) useSettings.setState({ [name]: chosen });
  return chosen;
}

useSettings.subscribe(({ language }) => applyLanguage(language));
// Android does not restart an app whose language is changed in the system's settings.
network.watchForeground(() => applyLanguage(useSettings.getState().language));
// A toast is worded once, when it is shown.
i18n.on('languageChanged', hideToast);
