import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { navigationRef } from '../../stores/navigation/navigationRef';
import { sizes } from '../../theme';
import { Touchable } from '../ui/Touchable';
import { OpStateTag } from './OpStateTag';

/** Marks an item that has not reached the server, and leads to the list of all such. */
export function DeliveryTag({ delivery }) {
  const { t } = useTranslation();
  if (!delivery) return null;
  return (
    <Touchable
      aria-label={`${t(`sync.states.${delivery.state}`)}. ${t('sync.waiting.title')}`}
      onPress={() => navigationRef.navigate('Waiting')}
      style={styles.target}
    >
      <OpStateTag state={delivery.state} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignSelf: 'flex-start', justifyContent: 'center', minHeight: sizes.touch },
});
