import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePackState } from '../../hooks/usePackState';
import { choose } from '../../stores/messages/dialog';
import { useSettings } from '../../stores/settings';
import { chooseNavigator } from '../../stores/trip/trip';
import { LANGUAGE_NAMES } from '../../utils/wording/i18n';
import { Row } from '../ui/Row';
import { RowGroup } from './RowGroup';

/** The settings that need no account. */
export function AppRows() {
  const { t, i18n } = useTranslation();
  const { navigate } = useNavigation();
  const { language, colorScheme, navigator } = useSettings();
  const { tilesState } = usePackState();

  async function chooseLanguage() {
    const names = [[null, t('profile.rows.deviceLanguage')], ...Object.entries(LANGUAGE_NAMES)];
    const chosen = await choose({
      title: t('profile.rows.language'),
      options: names.map(([value, title]) => ({ value, title, selected: value === language })),
    });
    if (chosen !== undefined) useSettings.setState({ language: chosen });
  }

  const nameOfScheme = (scheme) => t(`profile.colorSchemes.${scheme ?? 'ofPhone'}`);

  async function chooseColorScheme() {
    const chosen = await choose({
      title: t('profile.rows.colorScheme'),
      options: [null, 'light', 'dark'].map((value) => ({
        value,
        title: nameOfScheme(value),
        selected: value === colorScheme,
      })),
    });
    if (chosen !== undefined) useSettings.setState({ colorScheme: chosen });
  }

  return (
    <RowGroup title={t('profile.groups.app')}>
      <Row
        icon="download-outline"
        title={t('profile.rows.offlineData')}
        value={t(`profile.tilesState.${tilesState}`)}
        onPress={() => navigate('OfflineData')}
      />
      <Row
        icon="language-outline"
        title={t('profile.rows.language')}
        value={LANGUAGE_NAMES[i18n.language]}
        onPress={chooseLanguage}
      />
      <Row
        icon="moon-outline"
        title={t('profile.rows.colorScheme')}
        value={nameOfScheme(colorScheme)}
        onPress={chooseColorScheme}
      />
      <Row
        icon="navigate-outline"
        title={t('profile.rows.navigator')}
        value={t(navigator ? `spot.navigate.${navigator}` : 'profile.rows.noNavigator')}
        onPress={chooseNavigator}
      />
      <Row
        icon="information-circle-outline"
        title={t('profile.about.title')}
        onPress={() => navigate('About')}
      />
    </RowGroup>
  );
}
