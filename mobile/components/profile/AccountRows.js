import { readableEmail } from '@free-parking-map/rules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOneAtATime } from '../../hooks/useOneAtATime';
import { usePendingOps } from '../../hooks/usePendingOps';
import { withAccount } from '../../stores/account/withAccount';
import { choose, confirm } from '../../stores/messages/dialog';
import { deleteAccount } from '../../stores/account/deletion';
import { saveExport } from '../../stores/account/ownData';
import { signOut } from '../../stores/account/session';
import { showError } from '../../stores/messages/toast';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { RowGroup } from './RowGroup';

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

  function askAboutDeletion() {
    const say = (...parts) =>
      parts
        .filter(Boolean)
        .map((part) => t(`profile.deletion.${part}`))
        .join(' ');
    return choose({
      title: t('profile.deletion.question'),
      message: `${say('goes', count > 0 && 'unsent', 'final')}\n\n${say('stays', 'digest')}`,
      options: [
        { value: 'export', title: t('profile.deletion.exportFirst'), icon: 'download-outline' },
        { value: 'delete', title: t('profile.deletion.confirm'), destructive: true },
      ],
    });
  }

  const askAndDelete = useOneAtATime(async () => {
    const answer = await askAboutDeletion();
    if (answer === 'export') await withAccount(saveExport);
    if (answer !== 'delete') return;
    setDeleting(true);
    await withAccount(deleteAccount);
    setDeleting(false);
  });

  return (
    <RowGroup title={t('profile.groups.account')}>
      {profile && (
        <>
          <Text variant="muted">{readableEmail(profile.email)}</Text>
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
        onPress={askAndDelete}
      />
    </RowGroup>
  );
}
