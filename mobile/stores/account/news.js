import { isSameJson } from '../../offline/records';
import { isCurrent, withNews } from '../../utils/news/items';
import { persistedStore, whenStoresOpen } from '../persistedStore';

/** What others did to the driver's favourites and own spots. See utils/news/items.js. */
export const useNewsStore = persistedStore('news', { items: [] }, { followsOtherTabs: true });

function change(update) {
  const { items } = useNewsStore.getState();
  const changed = update(items);
  return isSameJson(changed, items) ? undefined : useNewsStore.setState({ items: changed });
}

/** Resolves once it is on the disk, since the versions that it came from are about to go. */
export async function noteNews(accountId, found, now) {
  if ((await whenStoresOpen()) === accountId) await change((items) => withNews(items, found, now));
}

export const markNewsSeen = (now) =>
  change((items) => items.map((item) => ({ ...item, seenAt: item.seenAt ?? now })));

/** An item may hold the address of a deleted spot, which must not stay on the disk. */
export const forgetOldNews = (now) =>
  change((items) => items.filter((item) => isCurrent(item, now)));

export const forgetNewsOf = (spotId) =>
  change((items) => items.filter((item) => item.spotId !== spotId));

export const clearNews = () => change(() => []);
