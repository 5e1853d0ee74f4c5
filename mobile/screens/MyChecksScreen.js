import { isConfirmation } from '@free-parking-map/rules';
import { useTranslation } from 'react-i18next';
import { ActivityList } from '../components/profile/ActivityList';
import { NothingYet } from '../components/profile/NothingYet';
import { ProfileGate } from '../components/profile/ProfileGate';
import { Screen } from '../components/ui/Screen';
import { Tag } from '../components/ui/Tag';
import { useActivity } from '../hooks/useActivity';

const ICON = 'checkmark-done-outline';

export function MyChecksScreen() {
  const { t } = useTranslation();
  const { checks } = useActivity();
  const renderVerdict = (check) => (
    <Tag
      title={t(`spot.check.${check.verdict}`)}
      tone={isConfirmation(check) ? 'good' : 'danger'}
      icon={isConfirmation(check) ? 'checkmark-circle' : 'alert-circle'}
    />
  );
  return (
    <Screen title={t('profile.checks.title')} scroll={false}>
      <ProfileGate>
        {({ counts }) => (
          <ActivityList
            items={checks}
            total={counts.confirmations}
            icon={ICON}
            renderDetail={renderVerdict}
            empty={<NothingYet list="checks" icon={ICON} />}
          />
        )}
      </ProfileGate>
    </Screen>
  );
}
