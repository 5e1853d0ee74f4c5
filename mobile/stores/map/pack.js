import { keepAppShell } from '../../device/appShell';
import { files } from '../../device/files';
import { storage } from '../../device/storage';
import { createPack } from '../../offline/pack';
import { keepUpToDate, readKeptSpots } from '../../offline/pack/upkeep';
import { createPhotoCache } from '../../offline/photoCache';
import { formatBytes } from '../../utils/wording/format';
import { i18n } from '../../utils/wording/i18n';
import { confirm } from '../messages/dialog';
import { useMapStore } from './view';
import { api, clearSpotCopy, engine, syncNow } from '../engine';

export const pack = createPack({ api, files, storage, now: engine.now });
export const photoCache = createPhotoCache({ api, files });

let stopUpkeep;

/** Call once the engine has started. Reads the pack's record, and never waits for the network. */
export async function startPack() {
  keepAppShell();
  stopUpkeep?.();
  photoCache.open();
  await pack.open();
  stopUpkeep = keepUpToDate({ engine, pack, photoCache });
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
  const onMobileData = !engine.store.getState().onWifi;
  if (onMobileData && !isCurrent && !(await agreeToMobileData(offer))) return;
  useMapStore.setState({ packOffered: true });
  pack.download({ places: await readKeptSpots(engine), onMobileData });
}

export async function clearOfflineData() {
  await Promise.all([pack.clear(), photoCache.clear(), clearSpotCopy()]);
}
