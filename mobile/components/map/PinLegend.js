import { TRUST_STATES } from '@free-parking-map/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { Pin } from './Pin';

export function PinLegend() {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <View>
      <Button
        compact
        variant="plain"
        icon={isOpen ? 'chevron-up' : 'chevron-down'}
        title={t('map.legend')}
        aria-expanded={isOpen}
        style={styles.toggle}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen &&
        TRUST_STATES.map((state) => (
          <View key={state} style={styles.row}>
            <Pin state={state} />
            <Text variant="muted" style={styles.words}>
              {t(`map.states.${state}`)}
            </Text>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { alignSelf: 'flex-start', paddingHorizontal: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginBottom: space.xs },
  words: { flex: 1 },
});
