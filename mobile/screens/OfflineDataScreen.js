import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { DataCard } from '../components/offlineData/DataCard';
import { PackCard } from '../components/offlineData/PackCard';
import { Button } from '../components/ui/Button';
import { Screen } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import { usePackState } from '../hooks/usePackState';
import { useSyncState } from '../hooks/useSyncState';
import { useTheme } from '../hooks/useTheme';
import { confirm } from '../stores/messages/dialog';
import { clearOfflineData, downloadOfflineData, pack, photoCache } from '../stores/map/pack';
import { showError } from '../stores/messages/toast';
import { formatBytes, formatDateTime, formatNumber } from '../utils/wording/format';
import { describeError } from '../utils/wording/problems';

function SpotsCard() {
  const { t } = useTranslation();
  const { spotCount, bytes, lastSyncedAt, syncing, error } = useSyncState();
  const age = lastSyncedAt
    ? t('map.data.syncedAt', { time: formatDateTime(lastSyncedAt) })
    : t('map.data.neverSynced');
  // Having no signal is what the copy is for.
  const isTrouble = error && !(lastSyncedAt && error.code === 'network');
  return (
    <DataCard
      testID="spots-card"
      icon="location-outline"
      title={t('map.data.spots')}
      summary={t('map.data.spotCount', {
        count: spotCount,
        number: formatNumber(spotCount),
        size: formatBytes(bytes),
      })}
      notes={[syncing ? t('map.data.syncing') : age]}
      problem={isTrouble && describeError(error)}
      isReady={Boolean(lastSyncedAt)}
    />
  );
}

function PhotosCard() {
  const { t } = useTranslation();
  const { wanted, saved, bytes } = useStore(photoCache.store);
  return (
    <DataCard
      testID="photos-card"
      icon="image-outline"
      title={t('map.data.photos')}
      summary={wanted ? t('map.data.photoCount', { saved, count: wanted }) : t('map.data.noPhotos')}
      notes={[
        !wanted && t('map.data.photosHint'),
        bytes > 0 && t('map.data.photoBytes', { size: formatBytes(bytes) }),
      ]}
      isReady={wanted > 0 && saved === wanted}
    />
  );
}

export function OfflineDataScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { progress, unfinished } = usePackState();
  const [isAsking, setAsking] = useState(false);

  // The answer goes to the pack's store. With none, the card says that the size is unknown.
  useQuery({ queryKey: ['packOffer'], queryFn: pack.checkServer, gcTime: 0 });
  useQuery({
    queryKey: ['packFiles'],
    queryFn: () => pack.checkFiles().then(() => null),
    gcTime: 0,
  });

  async function download() {
    setAsking(true);
    await downloadOfflineData().catch(showError);
    setAsking(false);
  }

  async function clear() {
    const isSure = await confirm({
      title: t('map.data.clearTitle'),
      message: t('map.data.clearMessage'),
      confirmTitle: t('map.data.clear'),
      destructive: true,
    });
    if (isSure) await clearOfflineData().catch(showError);
  }

  return (
    <Screen title={t('map.data.title')}>
      <SpotsCard />
      <PackCard />
      <PhotosCard />
      {!progress && <Button title={t('map.data.download')} busy={isAsking} onPress={download} />}
      {Boolean(progress ?? unfinished) && (
        <Button
          variant="outline"
          title={t('map.data.cancel')}
          onPress={() => pack.cancel().catch(showError)}
        />
      )}
      <View>
        <Button
          variant="plain"
          color={colors.destructive}
          title={t('map.data.clear')}
          onPress={clear}
        />
        <Text variant="muted" centred>
          {t('map.data.clearHint')}
        </Text>
      </View>
    </Screen>
  );
}
