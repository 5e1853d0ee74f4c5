import { useTranslation } from 'react-i18next';
import { usePackState } from '../../hooks/usePackState';
import { formatBytes, formatDateTime, formatNumber } from '../../utils/wording/format';
import { DataCard } from './DataCard';

function describeDownload({ progress: { done, total, bytes }, percent, stop }, t) {
  const values = {
    done: formatNumber(done),
    count: total,
    number: formatNumber(total),
    size: formatBytes(bytes),
  };
  return {
    percent,
    summary: total ? t('map.data.tileProgress', values) : t('common.loading'),
    notes: [!stop && t('map.data.downloading')],
  };
}

function describeInstalled({ installed, offer, hasUpdate, tilesState, bytesLeft }, t) {
  const { tileCount, bytes, downloadedAt, hasStreets, isDamaged } = installed;
  const left = { size: formatBytes(bytesLeft ?? 0) };
  const isWhole = !isDamaged;
  return {
    // A pack that can be bettered, or whose update was cut off, still works.
    isReady: isWhole,
    summary: isWhole
      ? t('map.data.tiles', {
          count: tileCount,
          number: formatNumber(tileCount),
          size: formatBytes(bytes),
        })
      : t('map.data.damaged'),
    notes: [
      t('map.data.downloadedAt', { time: formatDateTime(downloadedAt) }),
      isWhole && tilesState === 'failed' && t('map.data.oldStillWorks'),
      isWhole && hasUpdate && t('map.data.updateAvailable', left),
      isDamaged && offer && t('map.data.left', left),
      !hasStreets && !offer?.hasStreets && t('map.data.noStreets'),
    ],
  };
}

function describeMissing({ offer, unfinished, bytesLeft }, t) {
  return {
    summary: t(unfinished ? 'map.data.unfinished' : 'map.data.none'),
    notes: [
      offer
        ? t(unfinished ? 'map.data.left' : 'map.data.toDownload', { size: formatBytes(bytesLeft) })
        : t('map.data.sizeUnknown'),
      offer?.hasStreets === false && t('map.data.noStreets'),
    ],
  };
}

function problemOf({ stop }, t) {
  if (!stop) return null;
  const cause = t([`map.data.errors.${stop.cause}`, 'map.data.errors.unknown']);
  return `${cause} ${t(`map.data.next.${stop.next}`)}`;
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
