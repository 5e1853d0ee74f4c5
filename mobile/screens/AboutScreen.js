import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OperatorRows } from '../components/profile/OperatorRows';
import { RowGroup } from '../components/profile/RowGroup';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { Logo } from '../components/ui/Logo';
import { Row } from '../components/ui/Row';
import { Screen } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import { copyText } from '../stores/messages/copyText';
import { showError } from '../stores/messages/toast';
import { sizes, space } from '../theme';
import { CREDIT_LINKS } from '../utils/map/credits';

const STORED = ['onServer', 'location', 'onPhone', 'afterDeletion'];
const CREDITS = ['osm', 'districts', 'mapbox', 'fonts', 'icons'];

export function AboutScreen() {
  const { t } = useTranslation();
  const { version, extra } = Constants.expoConfig;
  const stamp = [t('profile.about.version', { version }), extra.build.sha, extra.build.date]
    .filter(Boolean)
    .join(' · ');
  const credits = CREDITS.filter((name) => name !== 'mapbox' || extra.mapboxToken);

  return (
    <Screen title={t('profile.about.title')}>
      <View style={styles.brand}>
        <Logo size={sizes.avatar} />
        <Text variant="header">{t('common.appName')}</Text>
        <Text centred>{t('profile.about.description')}</Text>
      </View>
      <Card>
        <Text variant="strong">{t('common.disclaimer.title')}</Text>
        {['community', 'noGuarantee', 'checkSigns'].map((line) => (
          <Text key={line}>{t(`common.disclaimer.${line}`)}</Text>
        ))}
      </Card>
      <OperatorRows />
      <RowGroup title={t('profile.about.privacyTitle')}>
        <Text style={styles.paragraph}>{t('profile.about.privacy')}</Text>
      </RowGroup>
      <RowGroup title={t('profile.about.storedTitle')}>
        {STORED.map((key) => (
          <Text key={key} style={styles.paragraph}>
            {t(`profile.about.${key}`)}
          </Text>
        ))}
      </RowGroup>
      <RowGroup title={t('profile.about.creditsTitle')}>
        {credits.map((name) => (
          <Row
            key={name}
            role="link"
            title={t(`profile.about.credits.${name}.title`)}
            detail={t(`profile.about.credits.${name}.detail`)}
            onPress={() => openURL(CREDIT_LINKS[name]).catch(showError)}
          />
        ))}
      </RowGroup>
      <Button
        compact
        variant="plain"
        icon="copy-outline"
        title={stamp}
        onPress={() => copyText(stamp, t('profile.about.copied'))}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: space.sm },
  paragraph: { marginTop: space.sm },
});
