import { TRUST_STATES } from '@free-parking-map/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ClusterBubble } from '../components/map/ClusterBubble';
import { Pin } from '../components/map/Pin';
import { Screen } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import { space } from '../theme';

function Entry({ words, children }) {
  return (
    <View style={styles.row}>
      {children}
      <Text style={styles.words}>{words[0].toUpperCase() + words.slice(1)}</Text>
    </View>
  );
}

export function LegendScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('map.legend.title')} tabIndex={0}>
      {TRUST_STATES.map((state) => (
        <Entry key={state} words={t(`trust.states.${state}`)}>
          <Pin state={state} />
        </Entry>
      ))}
      <Entry words={t('map.legend.cluster')}>
        <ClusterBubble count={7} disputed={1} />
      </Entry>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  words: { flex: 1 },
});
