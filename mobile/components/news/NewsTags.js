import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Tag } from '../ui/Tag';

const LOOKS = {
  disputed: ['danger', 'alert-circle'],
  hidden: ['caution', 'eye-off-outline'],
  deleted: ['caution', 'trash-outline'],
  hoursChanged: ['caution', 'time-outline'],
  moved: ['caution', 'move-outline'],
  freeAgain: ['good', 'checkmark-circle'],
  restored: ['info', 'eye-outline'],
  commented: ['info', 'chatbubble-outline'],
};

export function NewsTags({ kinds }) {
  const { t } = useTranslation();
  return (
    <View style={styles.tags}>
      {kinds.map((kind) => (
        <Tag
          key={kind}
          tone={LOOKS[kind][0]}
          icon={LOOKS[kind][1]}
          title={t(`saved.news.kinds.${kind}`)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
