import { useTranslation } from 'react-i18next';
import { usePackState } from '../../hooks/usePackState';
import { formatBytes, formatDateTime, formatNumber } from '../../utils/wording/format';
import { DataCard } from './DataCard';

function describeDownload({ progress: { done, total, bytes }, percent }, t) {
  const values = {
    done: formatNumber(done),
    count: total,
    number: formatNumber(total),
    size: formatBytes(bytes),
  };
  return {
    percent,
    summary: total ? t('map.data.tileProgress', values) : t('common.loading'),
    notes: [t('map.data.downloading')],
  };
}

function describeInstalled({ installed, offer, hasUpdate, tilesState }, t) {
  const { tileCount, bytes, downloadedAt, hasStreets } = installed;
  return {
    isReady: tilesState === 'ready' && !hasUpdate,
    summary: t('map.data.tiles', {
      count: tileCount,
      number: formatNumber(tileCount),
      size: formatBytes(bytes),
    }),
    notes: [
      t('map.data.downloadedAt', { time: formatDateTime(downloadedAt) }),
      tilesState === 'failed' && t('map.data.oldStillWorks'),
      hasUpdate && t('map.data.updateAvailable', { size: formatBytes(offer.bytes) }),
      !hasStreets && !offer?.hasStreets && t('map.data.noStreets'),
    ],
  };
}

function describeMissing({ offer, unfinished }, t) {
  return {
    summary: t(unfinished ? 'map.data.unfinished' : 'map.data.none'),
    notes: [
      offer
        ? t('map.data.toDownload', { size: formatBytes(offer.bytes) })
        : t('map.data.sizeUnknown'),
      offer?.hasStreets === false && t('map.data.noStreets'),
    ],
  };
}

function problemOf({ tilesState, error }, t) {
  if (tilesState !== 'failed') return null;
  return error ? t([`map.data.errors.${error}`, 'map.data.errors.unknown']) : t('map.data.paused');
}

export function PackCard() {
  const { t } = useTranslation();
  const state = usePackState();
  const describeAtRest = state.installed ? describeInstalled : describeMissing;
  const words = (state.progress ? describeDownload : describeAtRest)(state, t);
  return (
    <DataCard
      testID="pack-card"
      icon="map-outline"
      title={t('map.data.map')}
      problem={problemOf(state, t)}
      {...words}
    />
  );
}
