import { isConfirmation } from '@free-parking-map/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { sizes, space } from '../../theme';
import { formatDateTimeWithWeekday } from '../../utils/wording/format';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { SectionTitle } from '../ui/SectionTitle';
import { Text } from '../ui/Text';
import { StatusTags } from './StatusTags';

const FIRST_SHOWN = 3;
const MORE_SHOWN = 10;

function PastCheck({ check }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [icon, color] = isConfirmation(check)
    ? ['checkmark-circle', colors.green]
    : ['alert-circle', colors.destructive];
  const words = [
    t(`spot.check.${check.verdict}`),
    check.reason && t(`trust.reasons.${check.reason}`),
    check.byAuthor && t('spot.check.byAuthor'),
  ];
  return (
    <View style={styles.check}>
      <Icon name={icon} color={color} />
      <View accessible style={styles.words}>
        <Text variant="muted" color={colors.text}>
          {words.filter(Boolean).join(' · ')}
        </Text>
        <Text variant="caption">{formatDateTimeWithWeekday(check.createdAt)}</Text>
      </View>
      <StatusTags item={check} />
    </View>
  );
}

/** The newest checks with their weekday and hour, and never a name. */
export function CheckHistory({ checks }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(FIRST_SHOWN);
  if (checks.length === 0) return null;
  return (
    <View testID="check-history">
      <SectionTitle>{t('spot.check.history')}</SectionTitle>
      {checks.slice(0, shown).map((check, index) => (
        <PastCheck key={index} check={check} />
      ))}
      {checks.length > shown && (
        <Button
          compact
          variant="plain"
          title={t('spot.check.showMore')}
          onPress={() => setShown(shown + MORE_SHOWN)}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  check: {
    minHeight: sizes.field + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  words: { flex: 1, paddingVertical: space.xs },
}));
