import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { DeliveryTag } from '../sync/DeliveryTag';
import { Tag } from '../ui/Tag';

/** Says that a spot or comment is not yet sent, or is hidden from other drivers. */
export function StatusTags({ item: { status, delivery }, style }) {
  const { t } = useTranslation();
  if (status !== 'hidden' && !delivery) return null;
  return (
    <View style={[styles.tags, style]}>
      {status === 'hidden' && (
        <View>
          <Tag tone="info" icon="eye-off-outline" title={t('common.underReview')} />
        </View>
      )}
      {delivery && <DeliveryTag delivery={delivery} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
});
