import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOneAtATime } from '../../hooks/useOneAtATime';
import { usePendingOps } from '../../hooks/usePendingOps';
import { withAccount } from '../../stores/account/withAccount';
import { confirm } from '../../stores/messages/dialog';
import { api } from '../../stores/engine';
import { forgetAccount, signOut } from '../../stores/account/session';
import { showError, showToast } from '../../stores/messages/toast';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { RowGroup } from './RowGroup';

async function deleteOnServer() {
  try {
    await api.delete('/me');
  } catch (error) {
    // An earlier try went through, and only its answer was lost.
    if (!error.details?.accountDeleted) throw error;
  }
}

/** `profile` is null until the account's first sync. */
export function AccountRows({ profile }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const count = usePendingOps().length;
  const [isDeleting, setDeleting] = useState(false);

  const leave = useOneAtATime(async () => {
    const agreed = await confirm({
      title: t('profile.signOut.question'),
      message: count ? t('profile.signOut.unsent', { count }) : t('profile.signOut.detail'),
      confirmTitle: t('profile.signOut.action'),
      destructive: count > 0,
    });
    if (agreed) await signOut().catch(showError);
  });

  const deleteAccount = useOneAtATime(async () => {
    const parts = ['goes', 'stays', ...(count ? ['unsent'] : []), 'final'];
    const agreed = await confirm({
      title: t('profile.deletion.question'),
      message: parts.map((part) => t(`profile.deletion.${part}`)).join('\n\n'),
      confirmTitle: t('profile.deletion.confirm'),
      destructive: true,
    });
    if (!agreed) return;
    setDeleting(true);
    await withAccount(async () => {
      await deleteOnServer();
      await forgetAccount();
      showToast(t('profile.deletion.done'));
    });
    setDeleting(false);
  });

  return (
    <RowGroup title={t('profile.groups.account')}>
      {profile && (
        <>
          <Text variant="muted">{profile.email}</Text>
          <Row
            icon="key-outline"
            title={t('profile.password.title')}
            value={!profile.hasPassword && t('profile.password.notSet')}
            onPress={() => navigate('Password')}
          />
        </>
      )}
      <Row
        icon="log-out-outline"
        title={t('profile.signOut.action')}
        disabled={isDeleting}
        onPress={leave}
      />
      <Row
        destructive
        icon="trash-outline"
        title={t('profile.deletion.action')}
        value={isDeleting && t('profile.deletion.running')}
        disabled={isDeleting}
        onPress={deleteAccount}
      />
    </RowGroup>
  );
}
