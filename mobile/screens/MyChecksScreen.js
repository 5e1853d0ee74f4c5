import { isConfirmation } from '@free-parking-map/rules';
import { useTranslation } from 'react-i18next';
import { ActivityPage } from '../components/profile/ActivityPage';
import { Tag } from '../components/ui/Tag';

export function MyChecksScreen() {
  const { t } = useTranslation();
  const renderVerdict = (check) => (
    <Tag
      title={t(`spot.check.${check.verdict}`)}
      tone={isConfirmation(check) ? 'good' : 'danger'}
      icon={isConfirmation(check) ? 'checkmark-circle' : 'alert-circle'}
    />
  );
  return <ActivityPage list="checks" renderDetail={renderVerdict} />;
}
