import { REPORT_REASONS } from '@free-parking-map/rules';
import { useTranslation } from 'react-i18next';
import { Select } from '../ui/Select';

/** `reason` is '' until the driver chooses, so that no report goes with a reason they did not. */
export function ReasonPicker({ reason, onChange, error }) {
  const { t } = useTranslation();
  const options = [
    { value: '', title: t('moderation.report.chooseReason') },
    ...REPORT_REASONS.map((value) => ({ value, title: t(`moderation.reasons.${value}`) })),
  ];
  return (
    <Select
      testID="report-reason"
      label={t('moderation.report.reason')}
      options={options}
      value={reason}
      onChange={onChange}
      error={error}
    />
  );
}
