import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useConnection } from '../../hooks/useConnection';
import { usePackState } from '../../hooks/usePackState';
import { useSyncState } from '../../hooks/useSyncState';
import { useMapStore } from '../../stores/map/view';
import { downloadOfflineData } from '../../stores/map/pack';
import { showError, useToast } from '../../stores/messages/toast';
import { formatBytes } from '../../utils/wording/format';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

/** Offers the download after the first sync, until the driver answers. */
export function PackOffer() {
  const { t } = useTranslation();
  const isAnswered = useMapStore((state) => state.packOffered);
  const { offer, tilesState } = usePackState();
  const { lastSyncedAt } = useSyncState();
  const { online } = useConnection();
  const hasToast = useToast((state) => Boolean(state.toast));
  const [wasShown, setWasShown] = useState(false);
  const isDue = !isAnswered && online && lastSyncedAt && offer && tilesState === 'none';
  // It comes whenever the server answers, and would push a toast's button from under the finger.
  const isShown = Boolean(isDue) && (wasShown || !hasToast);
  if (isShown !== wasShown) setWasShown(isShown);
  if (!isShown) return null;
  return (
    <Card floating>
      <View>
        <Text variant="strong">{t('map.offer.title')}</Text>
        <Text variant="muted">
          {offer.hasStreets
            ? t('map.offer.size', { size: formatBytes(offer.bytes) })
            : t('map.data.noStreets')}
        </Text>
      </View>
      <ButtonRow>
        <Button
          compact
          variant="outline"
          title={t('map.offer.decline')}
          onPress={() => useMapStore.setState({ packOffered: true })}
        />
        <Button
          compact
          title={t('map.offer.accept')}
          onPress={() => downloadOfflineData().catch(showError)}
        />
      </ButtonRow>
    </Card>
  );
}
