import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useTrust } from '../../hooks/useTrust';
import { space } from '../../theme';
import { trustTags } from '../../utils/wording/spotWords';
import { Tag } from '../ui/Tag';

/** How far to trust a spot, in words and colour. It ages while it is on screen. */
export function TrustBadge({ spot }) {
  // The words are made outside React, so this redraws them when the language changes.
  useTranslation();
  const now = useNow();
  const trust = useTrust(spot);
  return (
    <View style={styles.tags}>
      {trustTags(trust, now).map((tag) => (
        <Tag key={tag.icon} {...tag} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
