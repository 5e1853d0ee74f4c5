import { DAY_MS } from '@free-parking-map/rules';

/** Worst first. */
export const NEWS_KINDS = [
  'disputed',
  'hidden',
  'deleted',
  'hoursChanged',
  'moved',
  'freeAgain',
  'restored',
  'commented',
];
const MAX_ITEMS = 200;

const rankOf = (kind) => NEWS_KINDS.indexOf(kind);

/** News that can cost a driver a fine or a wasted trip. An item's worst kind is its first. */
export const isBadNews = ({ kinds }) => rankOf(kinds[0]) <= rankOf('moved');

/** An item stays for a day after the driver first saw it, unless they open its spot. */
export const isCurrent = ({ seenAt }, now) => seenAt === null || now - seenAt < DAY_MS;

/**
 * `items`, one for each spot and the worst first, after what a sync has `found`: for each spot, the
 * kinds that are `added` and those that are `over`.
 */
export function withNews(items, found, now) {
  const bySpot = new Map(
    items.filter((item) => isCurrent(item, now)).map((item) => [item.spotId, item]),
  );
  for (const { spotId, added, over, address } of found) {
    const old = bySpot.get(spotId);
    const kinds = NEWS_KINDS.filter(
      (kind) => added.includes(kind) || (old?.kinds.includes(kind) && !over.includes(kind)),
    );
    if (kinds.length === 0) bySpot.delete(spotId);
    else if (added.length === 0) bySpot.set(spotId, { ...old, kinds });
    else bySpot.set(spotId, { spotId, kinds, address, at: now, seenAt: null });
  }
  return [...bySpot.values()]
    .sort((one, other) => rankOf(one.kinds[0]) - rankOf(other.kinds[0]) || other.at - one.at)
    .slice(0, MAX_ITEMS);
}
