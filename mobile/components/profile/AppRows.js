import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePackState } from '../../hooks/usePackState';
import { chooseSetting, useSettings } from '../../stores/settings';
import { chooseNavigator } from '../../stores/trip/trip';
import { LANGUAGE_NAMES } from '../../utils/wording/i18n';
import { Row } from '../ui/Row';
import { RowGroup } from './RowGroup';

/** The settings that need no account. */
export function AppRows() {
  const { t, i18n } = useTranslation();
  const { navigate } = useNavigation();
  const { colorScheme, navigator } = useSettings();
  const { tilesState } = usePackState();

  const chooseLanguage = () =>
    chooseSetting('language', {
      title: t('profile.rows.language'),
      values: [null, ...Object.keys(LANGUAGE_NAMES)],
      titleOf: (language) => LANGUAGE_NAMES[language] ?? t('profile.rows.deviceLanguage'),
    });

  const nameOfScheme = (scheme) => t(`profile.colorSchemes.${scheme ?? 'ofPhone'}`);
  const chooseColorScheme = () =>
    chooseSetting('colorScheme', {
      title: t('profile.rows.colorScheme'),
      values: [null, 'light', 'dark'],
      titleOf: nameOfScheme,
    });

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
