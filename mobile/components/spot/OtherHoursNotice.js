import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCanChangeSpot } from '../../hooks/useCanChangeSpot';
import { formatDateTimeWithWeekday } from '../../utils/wording/format';
import { Button } from '../ui/Button';
import { Note } from './Note';

/** Leads the author from a standing dispute about the hours to the field that has them. */
export function OtherHoursNotice({ spot, trust }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canChange = useCanChangeSpot(spot);
  const dispute = trust.standing.find(({ reason }) => reason === 'other_hours');
  if (!canChange || !dispute) return null;
  return (
    <>
      <Note icon="time-outline">
        {t('trust.otherHours', { time: formatDateTimeWithWeekday(dispute.createdAt) })}
      </Note>
      <Button
        compact
        variant="outline"
        title={t('trust.editHours')}
        onPress={() => navigation.navigate('SpotForm', { spotId: spot.id, field: 'hours' })}
      />
    </>
  );
}
