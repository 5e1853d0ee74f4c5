import { useEffect, useState } from 'react';
import { files } from '../device/files';
import { photoCache } from '../stores/pack';
import { useConnection } from './useConnection';

/** What an Image can show for a photo, or null while it is not on the device. */
export function usePhotoUri({ url, localPath, spotId }) {
  const { online } = useConnection();
  const source = localPath ?? url;
  const [found, setFound] = useState(null);
  const isFound = Boolean(found) && found.source === source;

  // A photo that could not be fetched is tried again when the connection changes.
  useEffect(() => {
    if (!source || isFound) return undefined;
    let isWanted = true;
    Promise.resolve(localPath ?? photoCache.fetchPhoto(url, spotId))
      .then(files.uri)
      .then(
        (uri) => isWanted && uri && setFound({ source, uri }),
        () => {},
      );
    return () => {
      isWanted = false;
    };
  }, [source, isFound, url, localPath, spotId, online]);

  return isFound ? found.uri : null;
}
