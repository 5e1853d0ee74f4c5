import { Platform } from 'react-native';
import { keepAppShell } from '../../device/appShell';
import { files } from '../../device/files';
import { storage } from '../../device/storage';
import { createPack } from '../../offline/pack';
import { bytesLeft } from '../../offline/pack/folders';
import { keepUpToDate } from '../../offline/pack/upkeep';
import { createPhotoCache } from '../../offline/photoCache';
import { formatBytes } from '../../utils/wording/format';
import { i18n } from '../../utils/wording/i18n';
import { confirm } from '../messages/dialog';
import { persistedStore } from '../persistedStore';
import { useMapStore } from './view';
import { api, clearSpotCopy, engine, syncNow } from '../engine';

export const pack = createPack({ api, files, storage, now: engine.now });
export const photoCache = createPhotoCache({ api, files });

/** The version whose update the driver has turned down on the map. */
export const useDeclinedUpdate = persistedStore(
  'packUpdate',
  { version: null },
  { keep: 'device' },
);

let stopUpkeep;

export function stopPack() {
  stopUpkeep?.();
  pack.pause();
}

/** Call once the engine has started. Reads the pack's record, and never waits for the network. */
export async function startPack() {
  keepAppShell();
  stopPack();
  photoCache.open();
  await pack.open();
  // Android's map throws on an empty tile, and would at each launch, before the upkeep's check.
  if (Platform.OS === 'android') await pack.checkNewFiles().catch(() => {});
  stopUpkeep = keepUpToDate({ engine, pack, photoCache });
}

function agreeToMobileData(bytes) {
  return confirm({
    title: i18n.t('map.data.notWifiTitle'),
    message: i18n.t('map.data.notWifiMessage', { size: formatBytes(bytes) }),
    confirmTitle: i18n.t('map.data.notWifiAccept'),
  });
}

/** "Download / Update": the spots, the map, and the photos of favourites and own spots. */
export async function downloadOfflineData() {
  syncNow();
  await Promise.all([pack.checkServer(), pack.checkFiles()]);
  const bytes = bytesLeft(pack.store.getState());
  const onMobileData = !engine.store.getState().onWifi;
  if (onMobileData && bytes > 0 && !(await agreeToMobileData(bytes))) return;
  useMapStore.setState({ packOffered: true });
  pack.download({ onMobileData });
}

export async function clearOfflineData() {
  await Promise.all([pack.clear(), photoCache.clear(), clearSpotCopy()]);
  // A map with no pins is of no use to a driver who has a signal.
  if (engine.store.getState().online) syncNow();
}
