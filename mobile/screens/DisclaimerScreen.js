import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { Icon } from '../components/ui/Icon';
import { Logo } from '../components/ui/Logo';
import { Screen } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import { useSettings } from '../stores/settings';
import { sizes, space } from '../theme';

const POINTS = {
  community: 'people-outline',
  noGuarantee: 'alert-circle-outline',
  checkSigns: 'eye-outline',
};

export function DisclaimerScreen() {
  const { t } = useTranslation();
  const accept = () => useSettings.setState({ disclaimerAccepted: true });
  return (
    <Screen footer={<Button title={t('common.disclaimer.accept')} onPress={accept} />}>
      <View style={styles.page}>
        <View style={styles.opening}>
          <Logo size={sizes.logo * 2} />
          <Text role="heading" aria-level={2} variant="heading" centred>
            {t('common.disclaimer.title')}
          </Text>
        </View>
        <Card style={styles.points}>
          {Object.entries(POINTS).map(([point, icon]) => (
            <View key={point} style={styles.point}>
              <Icon name={icon} />
              <Text style={styles.words}>{t(`common.disclaimer.${point}`)}</Text>
            </View>
          ))}
        </Card>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', gap: space.xl },
  opening: { alignItems: 'center', gap: space.lg },
  points: { gap: space.lg },
  point: { flexDirection: 'row', gap: space.md },
  words: { flex: 1 },
});
