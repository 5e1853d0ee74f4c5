import { reportSchema, reportTargetSchema, TEXT_LIMITS } from '@free-parking-map/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ItemToReport } from '../components/moderation/ItemToReport';
import { ReasonPicker } from '../components/moderation/ReasonPicker';
import { Note } from '../components/spot/Note';
import { OnceSynced } from '../components/sync/OnceSynced';
import { Button } from '../components/ui/Button';
import { Chip } from '../components/ui/Chip';
import { EmptyState, Loading } from '../components/ui/EmptyState';
import { Field } from '../components/ui/Field';
import { Screen } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import { useActivity } from '../hooks/useActivity';
import { useAskBeforeDiscarding } from '../hooks/useAskBeforeDiscarding';
import { useCanCheck } from '../hooks/useCanCheck';
import { useOneAtATime } from '../hooks/useOneAtATime';
import { useSpot } from '../hooks/useSpot';
import { withAccount } from '../stores/account/withAccount';
import { writes } from '../stores/engine';
import { showToast } from '../stores/messages/toast';
import { describeProblem } from '../utils/wording/problems';

export function ReportScreen({ route }) {
  const { t } = useTranslation();
  const { targetType, targetId } = route.params;
  const spotId = route.params.spotId ?? targetId;
  const { spot, loading } = useSpot(spotId);
  const { canDispute } = useCanCheck(spotId);
  const { reports } = useActivity();
  const [wasReported] = useState(() => reports.some((report) => report.targetId === targetId));
  const [reason, setReason] = useState('');
  const [text, setText] = useState('');
  const [wantsDispute, setWantsDispute] = useState(false);
  const [wasTried, setTried] = useState(false);
  // The parameters may come from a link.
  const hasTarget = Boolean(spot) && reportTargetSchema.safeParse(route.params).success;
  const textProblem = describeProblem(reportSchema.shape.text, text);
  const offersDispute = targetType === 'spot' && reason === 'paid_or_forbidden' && canDispute;

  const { isSaved, closeSaved } = useAskBeforeDiscarding(hasTarget && Boolean(text.trim()), {
    title: t('moderation.report.discardQuestion'),
    confirmTitle: t('moderation.report.discard'),
  });

  const send = useOneAtATime(async () => {
    setTried(true);
    if (!reason || textProblem || isSaved) return;
    await withAccount(async () => {
      // The dispute goes first: the report may hide the spot, and a hidden spot takes no checks.
      if (offersDispute && wantsDispute)
        await writes.check(spot, 'paid_or_forbidden', { canUndo: false });
      await writes.report({ targetType, targetId, spotId, reason, text });
      showToast(t('moderation.report.sent'));
      closeSaved();
    });
  });

  const title = t([`moderation.report.titles.${targetType}`, 'moderation.report.titles.spot']);
  if (wasReported) {
    return (
      <Screen title={title}>
        <EmptyState icon="flag-outline" title={t('moderation.report.already')} />
      </Screen>
    );
  }
  if (!hasTarget) {
    const gone = <EmptyState icon="flag-outline" title={t('common.errors.not_found')} />;
    return <Screen title={title}>{loading ? <Loading /> : <OnceSynced>{gone}</OnceSynced>}</Screen>;
  }
  return (
    <Screen title={title} footer={<Button title={t('moderation.report.send')} onPress={send} />}>
      <Text variant="strong" numberOfLines={2}>
        {spot.address}
      </Text>
      {targetType !== 'spot' && (
        <ItemToReport spot={spot} targetType={targetType} targetId={targetId} />
      )}
      <ReasonPicker
        reason={reason}
        onChange={setReason}
        error={wasTried && !reason && t('moderation.report.noReason')}
      />
      {offersDispute && (
        <>
          <Chip
            title={t('moderation.report.alsoDispute')}
            icon={wantsDispute ? 'checkbox' : 'square-outline'}
            selected={wantsDispute}
            onPress={() => setWantsDispute(!wantsDispute)}
            style={styles.offer}
          />
          <Note icon="alert-circle-outline">{t('moderation.report.alsoDisputeDetail')}</Note>
        </>
      )}
      <Field
        label={t('moderation.report.text')}
        value={text}
        onChangeText={setText}
        multiline
        limit={TEXT_LIMITS.report.max}
        error={textProblem}
      />
      <Note icon="lock-closed-outline">{t('moderation.report.about')}</Note>
    </Screen>
  );
}

const styles = StyleSheet.create({ offer: { alignSelf: 'flex-start' } });
