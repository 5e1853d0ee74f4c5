import { largeRecord } from '../records';

// More than the photo cache has files.
const MAX_SPOTS = 5000;

/** A stored row never changes, so its place names one version of a spot. */
const placeOf = (pin) => pin && `${pin.segment}/${pin.row}`;

/**
 * The photos of the spots that are asked about again and again. Each is in a different segment,
 * so reading them at every launch would go through most of the copy.
 */
export function createPhotoLists({ storage, newId }, pins, readSpots) {
  const record = largeRecord({ storage, newId }, 'photoLists', 'copy/photos');
  let loading;

  async function save(lists) {
    for (const [id, { place }] of lists) {
      if (place !== placeOf(pins.get(id)) || lists.size > MAX_SPOTS) lists.delete(id);
    }
    // It only saves time, so a full disk can do without it.
    await record.write([...lists]).catch(() => {});
  }

  return {
    /** `{ lat, lon, photos }` of those spots that exist. */
    async read(ids) {
      const source = (loading ??= record.read().then((entries) => new Map(entries)));
      const lists = await source;
      const wanted = ids
        .map(pins.get)
        .filter(Boolean)
        .map((pin) => {
          const [place, list] = [placeOf(pin), lists.get(pin.id)];
          return { ...pin, place, photos: list?.place === place ? list.photos : undefined };
        });
      const unread = wanted.filter(({ photos }) => !photos);
      const spots = await readSpots(unread.map(({ id }) => id));
      for (const item of unread.filter(({ id }) => spots.get(id))) {
        const { photos } = spots.get(item.id);
        item.photos = photos.map(({ spotId, url, thumbnailUrl }) => ({
          spotId,
          url,
          thumbnailUrl,
        }));
        lists.set(item.id, { place: item.place, photos: item.photos });
      }
      // Lists that were cleared meanwhile stay so.
      if (unread.length > 0 && source === loading) await save(lists);
      return wanted
        .filter(({ photos }) => photos)
        .map(({ lat, lon, photos }) => ({ lat, lon, photos }));
    },

    clear() {
      loading = Promise.resolve(new Map());
      return record.remove();
    },
  };
}
