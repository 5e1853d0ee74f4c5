import { averageRating } from '@free-parking-map/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReturnQuestion } from '../../hooks/useReturnQuestion';
import { useTrust } from '../../hooks/useTrust';
import { useTheme } from '../../hooks/useTheme';
import { space } from '../../theme';
import { formatNumber, formatOneDecimal } from '../../utils/wording/format';
import { Card } from '../ui/Card';
import { CountStrip } from '../ui/CountStrip';
import { Text } from '../ui/Text';
import { Banner } from './Banner';
import { CheckButtons } from './CheckButtons';
import { LastConfirmed } from './LastConfirmed';
import { OtherHoursNotice } from './OtherHoursNotice';
import { ConditionRows } from './SpotConditions';
import { TrustBadge } from './TrustBadge';

/** How far to trust the spot and why, with the buttons that change it. */
export function TrustCard({ spot }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const trust = useTrust(spot);
  // The card that asks has the same buttons, at the foot of the screen.
  const isAskedBelow = useReturnQuestion(spot.id);
  const explanation = t(`trust.explanations.${trust.state}`, { defaultValue: '' });
  const average = averageRating(spot);
  const counts = [
    {
      value: formatNumber(spot.confirmFree),
      label: t('spot.check.freeCount'),
      color: colors.green,
    },
    {
      value: formatNumber(spot.confirmPaid),
      label: t('spot.check.paidCount'),
      color: colors.destructive,
    },
    average === null
      ? { value: '–', label: t('spot.rating.none') }
      : {
          value: formatOneDecimal(average),
          label: t('spot.rating.count', { count: spot.ratingCount }),
        },
  ];
  return (
    <Card testID="trust-card" style={styles.card}>
      <View style={styles.verdict}>
        {trust.state === 'reportedPaid' ? (
          <Banner
            tone="danger"
            icon="warning"
            title={t('trust.badges.reportedPaid')}
            message={explanation}
          />
        ) : (
          <TrustBadge bare spot={spot} />
        )}
        {Boolean(explanation) && trust.state !== 'reportedPaid' && (
          <Text variant="muted" color={colors.text}>
            {explanation}
          </Text>
        )}
        <LastConfirmed spot={spot} />
        <ConditionRows spot={spot} trust={trust} />
        <OtherHoursNotice spot={spot} trust={trust} />
      </View>
      <CountStrip counts={counts} />
      {!isAskedBelow && <CheckButtons spot={spot} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md },
  verdict: { gap: space.xs + 2 },
});
