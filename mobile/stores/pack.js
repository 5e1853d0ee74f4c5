import { keepAppShell } from '../device/appShell';
import { files } from '../device/files';
import { storage } from '../device/storage';
import { createPack } from '../offline/pack';
import { keepUpToDate, readKeptSpots } from '../offline/pack/upkeep';
import { createPhotoCache } from '../offline/photoCache';
import { formatBytes } from '../utils/format';
import { i18n } from '../utils/i18n';
import { confirm } from './dialog';
import { useMapStore } from './map';
import { api, clearSpotCopy, offline, syncNow } from './runtime';

export const pack = createPack({ api, files, storage, now: offline.now });
export const photoCache = createPhotoCache({ api, files });

let stopUpkeep;

/** Call once the runtime has started. Reads the pack's record, and never waits for the network. */
export async function startPack() {
  keepAppShell();
  stopUpkeep?.();
  photoCache.open();
  await pack.open();
  stopUpkeep = keepUpToDate({ offline, pack, photoCache });
}

function agreeToMobileData({ bytes }) {
  return confirm({
    title: i18n.t('map.data.notWifiTitle'),
    message: i18n.t('map.data.notWifiMessage', { size: formatBytes(bytes) }),
    confirmTitle: i18n.t('map.data.notWifiAccept'),
  });
}

/** "Download / Update": the spots, the map, and the photos of favourites and own spots. */
export async function downloadOfflineData() {
  syncNow();
  const offer = await pack.checkServer();
  const isCurrent = pack.store.getState().installed?.version === offer.version;
  const onMobileData = !offline.store.getState().onWifi;
  if (onMobileData && !isCurrent && !(await agreeToMobileData(offer))) return;
  useMapStore.setState({ packOffered: true });
  pack.download({ places: await readKeptSpots(offline), onMobileData });
}

export async function clearOfflineData() {
  await Promise.all([pack.clear(), photoCache.clear(), clearSpotCopy()]);
}
