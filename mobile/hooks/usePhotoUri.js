import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { files } from '../device/files';
import { photoCache } from '../stores/map/pack';
import { useEngineState } from '../stores/engine';
import { useConnection } from './useConnection';

/**
 * `{ uri, failed }`: what an Image can show for a photo, fetched if it is not on the device and
 * `isWanted`. A photo with an `id` stays on show while its upload gives way to the server's copy.
 */
export function usePhotoUri({ id, url, localPath, spotId }, isWanted = true) {
  const { online } = useConnection();
  const syncedAt = useEngineState(({ summary }) => summary.lastSyncedAt);
  const source = localPath ?? url;
  const { data, isFetched, isEnabled, refetch } = useQuery({
    queryKey: ['photoUri', source],
    queryFn: async () => files.uri(localPath ?? (await photoCache.fetchPhoto(url, spotId))),
    enabled: Boolean(source) && isWanted,
    // The file may be evicted once the photo is off screen.
    gcTime: 0,
  });

  const retry = useEffectEvent(() => isEnabled && isFetched && !data && refetch());
  useEffect(() => {
    retry();
  }, [online, syncedAt]);

  const [shown, setShown] = useState({});
  if (id && data && data !== shown.uri) setShown({ id, uri: data });
  const uri = data ?? (id && shown.id === id ? shown.uri : null);
  return { uri, failed: !uri && (!source || isFetched) };
}
