import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useConnection } from '../../hooks/useConnection';
import { usePackState } from '../../hooks/usePackState';
import { useSyncState } from '../../hooks/useSyncState';
import { useMapStore } from '../../stores/map/view';
import { downloadOfflineData, useDeclinedUpdate } from '../../stores/map/pack';
import { showError, useToast } from '../../stores/messages/toast';
import { formatBytes } from '../../utils/wording/format';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

/** Offers the download after the first sync, and an update that adds much, until the driver answers. */
export function PackOffer() {
  const { t } = useTranslation();
  const isAnswered = useMapStore((state) => state.packOffered);
  const declined = useDeclinedUpdate((state) => state.version);
  const { offer, tilesState, gain, bytesLeft } = usePackState();
  const { lastSyncedAt } = useSyncState();
  const { online } = useConnection();
  const hasToast = useToast((state) => Boolean(state.toast));
  const [wasShown, setWasShown] = useState(false);
  const isWanting = gain
    ? tilesState === 'ready' && declined !== offer.version
    : tilesState === 'none' && !isAnswered;
  const isDue = online && lastSyncedAt && offer && isWanting;
  // It comes whenever the server answers, and would push a toast's button from under the finger.
  const isShown = Boolean(isDue) && (wasShown || !hasToast);
  if (isShown !== wasShown) setWasShown(isShown);
  if (!isShown) return null;

  const size = formatBytes(bytesLeft);
  const contents = offer.hasStreets ? t('map.offer.size', { size }) : t('map.data.noStreets');
  const decline = () =>
    gain
      ? useDeclinedUpdate.setState({ version: offer.version })
      : useMapStore.setState({ packOffered: true });
  return (
    <Card floating>
      <View>
        <Text variant="strong">{t(`map.offer.${gain ?? 'title'}`)}</Text>
        <Text variant="muted">{gain ? t('map.data.toDownload', { size }) : contents}</Text>
      </View>
      <ButtonRow>
        <Button compact variant="outline" title={t('map.offer.decline')} onPress={decline} />
        <Button
          compact
          title={t(gain ? 'map.offer.update' : 'map.offer.accept')}
          onPress={() => downloadOfflineData().catch(showError)}
        />
      </ButtonRow>
    </Card>
  );
}
