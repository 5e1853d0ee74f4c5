import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useConnection } from '../../hooks/useConnection';
import { useNow } from '../../hooks/useNow';
import { usePackState } from '../../hooks/usePackState';
import { useSyncState } from '../../hooks/useSyncState';
import { shadows, sizes } from '../../theme';
import { formatAgo } from '../../utils/wording/format';
import { Tag } from '../ui/Tag';
import { Touchable } from '../ui/Touchable';

const OFFLINE = { icon: 'cloud-offline-outline', tone: 'strong' };
const BUSY = { icon: 'cloud-download-outline', tone: 'info' };
const FAILED = { icon: 'warning-outline', tone: 'caution' };

function statusOf(online, { lastSyncedAt, syncing, error }, { installed, progress, stop }) {
  const isDamaged = installed?.isDamaged;
  if (online === false) {
    if (!lastSyncedAt) return { ...OFFLINE, key: 'noData' };
    if (isDamaged) return { ...OFFLINE, key: 'offlineDamaged' };
    if (stop) return { ...OFFLINE, key: 'offlineStopped' };
    return { ...OFFLINE, key: installed ? 'offline' : 'offlineNoMap' };
  }
  if (!lastSyncedAt) {
    if (syncing) return { ...BUSY, key: 'loading' };
    return error ? { ...FAILED, key: 'firstSyncFailed' } : { ...OFFLINE, key: 'noData' };
  }
  if (isDamaged && !progress) return { ...FAILED, key: 'damaged' };
  if (stop) return { ...FAILED, key: 'stopped' };
  if (progress) return { ...BUSY, key: 'downloading' };
  if (error) return { ...FAILED, key: 'syncFailed' };
  return { icon: 'cloud-done-outline', tone: 'info', key: 'synced' };
}

/** Says whether the server answers, how old the spots are and what ails the map, and leads to Offline data. */
export function DataBadge() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const sync = useSyncState();
  const pack = usePackState();
  const { key, ...look } = statusOf(useConnection().online, sync, pack);
  const ago = sync.lastSyncedAt && formatAgo(sync.lastSyncedAt, now);
  const why = pack.stop && t([`map.stops.${pack.stop.cause}`, 'map.stops.unknown']);
  return (
    <Touchable
      testID="data-badge"
      style={styles.target}
      onPress={() => navigation.navigate('OfflineData')}
    >
      <Tag
        title={t(`map.status.${key}`, { ago, why, percent: pack.percent })}
        style={shadows.control}
        {...look}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, minHeight: sizes.touch, justifyContent: 'center' },
});
