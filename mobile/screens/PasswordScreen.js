import { useTranslation } from 'react-i18next';
import { PasswordForm } from '../components/profile/PasswordForm';
import { ProfileGate } from '../components/profile/ProfileGate';
import { Screen } from '../components/ui/Screen';
import { goBack } from '../stores/navigation/navigationRef';
import { showToast } from '../stores/messages/toast';

export function PasswordScreen({ navigation }) {
  const { t } = useTranslation();

  function finish() {
    showToast(t('profile.password.saved'));
    if (navigation.isFocused()) goBack();
  }

  return (
    <Screen title={t('profile.password.title')}>
      <ProfileGate>
        {(profile) => <PasswordForm key={profile.id} profile={profile} onSaved={finish} />}
      </ProfileGate>
    </Screen>
  );
}
