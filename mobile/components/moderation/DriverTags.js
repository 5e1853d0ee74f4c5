import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Tag } from '../ui/Tag';

export function DriverTags({ driver: { isBanned, mailbox } }) {
  const { t } = useTranslation();
  if (!isBanned && mailbox.accounts === 1) return null;
  return (
    <View style={styles.tags}>
      {isBanned && <Tag tone="alarm" icon="ban-outline" title={t('moderation.driver.isBanned')} />}
      {mailbox.accounts > 1 && (
        <Tag
          icon="people-outline"
          title={t('moderation.driver.accounts', { count: mailbox.accounts })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
