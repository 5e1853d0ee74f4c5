import { noAnswer } from '../api/client';
import { changeOf } from './copy/segments';
import { versionOf } from './formats';
import { createPageSize } from './pageSize';

const REDRAW_PAUSE_MS = 3000;

const isPage = (answer) => Array.isArray(answer?.spots) && answer.syncedAt && answer.epoch;
const isPowerOfTwo = (number) => Number.isInteger(Math.log2(number));

/**
 * Gives `readFeed(signal, beforeStoring)`, which brings the copy up to date and resolves with the
 * last page. `beforeStoring(page)` runs while the copy still has the versions that the page replaces.
 */
export function createFeedReader({ timers, request, reachability, copy, clock, view, onStatus }) {
  const size = createPageSize(timers);

  /** The page after `cursor`, or null if the server does not know that place. */
  async function fetchPage({ cursor, epoch }, signal) {
    const packed = versionOf('segment');
    const params = { updatedAfter: cursor ?? undefined, limit: size.limit(), packed };
    // One spot with long comments can be too much for a link that freezes.
    const mayBeLarge = params.limit === 1;
    try {
      const page = await request({ method: 'GET', path: '/spots', params, signal, mayBeLarge });
      if (!isPage(page)) throw noAnswer();
      size.notePage(page);
      const savingClock = clock.correct(Date.parse(page.serverTime));
      // The call for the next page does not wait for the disk.
      if (!page.hasMore) await savingClock;
      if (cursor && (page.reset || page.epoch !== epoch)) return null;
      return { ...page, changes: page.spots.map(changeOf) };
    } catch (error) {
      if (cursor && error.code === 'invalid') return null;
      const mayPassSmaller = error.isStall && size.noteStall() && (await reachability.probe());
      if (mayPassSmaller) return fetchPage({ cursor, epoch }, signal);
      throw error;
    }
  }

  /** Starts on the page after `page`, so that it travels while that one is stored. */
  function fetchAhead({ syncedAt: cursor, epoch }, signal) {
    const page = fetchPage({ cursor, epoch }, signal);
    // Nobody waits for it if the storing fails.
    page.catch(() => {});
    return { cursor, page };
  }

  return async function readFeed(signal, beforeStoring) {
    let ahead;
    let redrawnAt = -Infinity;
    for (let count = 1; ; count += 1) {
      const position = ahead ?? (await copy.position());
      const page = await (ahead?.page ?? fetchPage(position, signal));
      ahead = page?.hasMore ? fetchAhead(page, signal) : undefined;
      if (page) await beforeStoring(page);
      if (!page) await copy.restart();
      else if (!(await copy.addPage(position.cursor, page))) ahead = undefined;
      else if (!page.hasMore) return page;
      // Even a sync that nobody asked for is shown once it takes more than a page.
      if (count === 1) onStatus({ syncing: true });
      // Pins appear as they come, but redrawing all of them for each page would be quadratic.
      if (isPowerOfTwo(count) && timers.uptime() - redrawnAt >= REDRAW_PAUSE_MS) {
        await view.refresh();
        redrawnAt = timers.uptime();
      }
    }
  };
}
