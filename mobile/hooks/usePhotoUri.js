import { useEffect, useState } from 'react';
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
  const identity = id ?? source;
  const [found, setFound] = useState(null);
  const [failedSource, setFailedSource] = useState(null);
  const isDue = Boolean(source) && isWanted && found?.source !== source;

  // A photo that could not be fetched is tried again at each sync and change of connection.
  useEffect(() => {
    if (!isDue) return undefined;
    let isCurrent = true;
    Promise.resolve(localPath ?? photoCache.fetchPhoto(url, spotId))
      .then(files.uri)
      .catch(() => null)
      .then((uri) => {
        if (!isCurrent) return;
        if (uri) setFound({ identity, source, uri });
        else setFailedSource(source);
      });
    return () => {
      isCurrent = false;
    };
  }, [isDue, identity, source, url, localPath, spotId, online, syncedAt]);

  const uri = found && found.identity === identity ? found.uri : null;
  return { uri, failed: !uri && (!source || failedSource === source) };
}
