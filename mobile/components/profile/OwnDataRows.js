import { useTranslation } from 'react-i18next';
import { useServerCall } from '../../hooks/useServerCall';
import { saveExport, saveGpx } from '../../stores/account/ownData';
import { withAccount } from '../../stores/account/withAccount';
import { Row } from '../ui/Row';
import { RowGroup } from './RowGroup';

function SaveRow({ name, icon, save }) {
  const { t } = useTranslation();
  const { run, isPending } = useServerCall(() => withAccount(save));
  return (
    <Row
      icon={icon}
      title={t(`profile.ownData.${name}`)}
      detail={t(isPending ? 'profile.ownData.preparing' : `profile.ownData.${name}Detail`)}
      onPress={() => run()}
    />
  );
}

export function OwnDataRows() {
  const { t } = useTranslation();
  return (
    <RowGroup title={t('profile.groups.ownData')}>
      <SaveRow name="json" icon="document-text-outline" save={saveExport} />
      <SaveRow name="gpx" icon="map-outline" save={saveGpx} />
    </RowGroup>
  );
}
