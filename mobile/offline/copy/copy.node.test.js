import { DAY_MS, spotSchema, withSpotDefaults } from '@free-parking-map/rules';
import { unpackSpot } from '@free-parking-map/rules/packed/details';
import { packEntry, rowOfEntry } from '@free-parking-map/rules/packed/entry';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { storageOver } from '../../device/storageOver';
import { createAsyncStorage } from '../../testing/doubles/asyncStorage';
import { createCopy } from '.';
import { changeOf } from './segments';

const TIME = '2027-01-12T09:30:00.123Z';
const START = Date.parse(TIME);

function makeSpot(number) {
  const [id, photoId] = [randomUUID(), randomUUID()];
  const item = () => ({ spotId: id, authorId: randomUUID(), createdAt: TIME });
  const comment = (text) => ({
    ...item(),
    id: randomUUID(),
    authorName: 'Водитель',
    text,
    status: 'visible',
    editedAt: null,
  });
  return withSpotDefaults({
    ...{ id, authorId: randomUUID(), authorName: `Водитель ${number}`, kind: 'park' },
    ...{
      lat: 55.75,
      lon: 37.61,
      address: `Лесная улица, ${number}`,
      createdAt: TIME,
      updatedAt: TIME,
    },
    checks: Array(3).fill({ verdict: 'free', createdAt: TIME, byAuthor: false }),
    comments: [comment(`Отзыв ${number}.`), comment('Двор за аркой, вечером занято')],
    photos: [
      {
        ...{
          ...item(),
          id: photoId,
          storageKey: randomUUID(),
          status: 'ready',
          width: 9,
          height: 9,
        },
        ...{ url: `/photos/${photoId}.jpg`, thumbnailUrl: `/photos/${photoId}/thumbnail.jpg` },
      },
    ],
  });
}

const sizeOf = (spots) => Buffer.byteLength(JSON.stringify(spots));

test('a stored spot comes back whole, with odd values and fields that no release has yet', () => {
  const json = fc.jsonValue({ maxDepth: 1 }).map((value) => JSON.parse(JSON.stringify(value)));
  const time = fc.date({ noInvalidDate: true }).map((date) => date.toISOString());
  const odd = fc.record(
    {
      id: fc.oneof(fc.uuid(), fc.string()),
      createdAt: time,
      status: fc.string(),
      url: json,
      later: json,
    },
    { requiredKeys: [] },
  );
  expect(spotSchema.safeParse(makeSpot(1)).error).toBeUndefined();
  const property = fc.property(odd, odd, fc.string({ unit: 'binary' }), (outer, inner, text) => {
    const base = makeSpot(1);
    const changed = (items) => items.map((item) => ({ ...item, ...inner }));
    const [checks, comments, photos] = [base.checks, base.comments, base.photos].map(changed);
    const spot = { ...base, ...outer, description: text, checks, comments, photos };
    const row = rowOfEntry(packEntry(spot));
    expect(row.details).not.toContain('\n');
    expect(unpackSpot(row)).toEqual(spot);
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});

describe('a copy of 1,000 spots', () => {
  let disk, copy, spots;

  async function receive(changes, now = START) {
    const { cursor } = await copy.position();
    const syncedAt = changes.length > 0 ? randomUUID() : cursor;
    const serverTime = new Date(now).toISOString();
    await copy.addPage(cursor, {
      changes: changes.map(changeOf),
      syncedAt,
      hasMore: false,
      serverTime,
      epoch: 'e',
    });
    await copy.tidy(now);
  }
  async function bytesWrittenBy(work) {
    const before = disk.bytesWritten;
    await work();
    return disk.bytesWritten - before;
  }
  const storedText = () => [...disk.values.values()].join();
  const rated = (at) => (spots[at] = { ...spots[at], ratingSum: spots[at].ratingSum + 1 });

  beforeEach(async () => {
    const asyncStorage = createAsyncStorage('android');
    disk = asyncStorage.disk;
    copy = createCopy({ storage: storageOver(asyncStorage), newId: randomUUID });
    spots = Array.from({ length: 1000 }, (_, number) => makeSpot(number));
    await receive(spots);
  });

  test('takes about half the size of their JSON', () => {
    expect(copy.summary().bytes).toBeLessThan(0.55 * sizeOf(spots));
  });

  test('writes next to nothing for a sync with no news', async () => {
    expect(await bytesWrittenBy(() => receive([], START + 1))).toBeLessThan(200);
    expect(copy.summary().lastSyncedAt).toBe(START + 1);
  });

  test.each([3, 20])(
    'writes at most five times what changed, %d spots at a time',
    async (count) => {
      let changedBytes = 0;
      const written = await bytesWrittenBy(async () => {
        for (let turn = 0; turn < 120; turn += 1) {
          const changes = Array.from({ length: count }, (_, at) =>
            rated(((turn * count + at) * 389) % 1000),
          );
          changedBytes += sizeOf(changes);
          await receive(changes, START + (turn * DAY_MS) / 10);
        }
      });
      expect(written).toBeLessThan(5 * changedBytes);
      expect((await copy.position()).segments.length).toBeLessThan(35);
      expect([...(await copy.read(spots.map(({ id }) => id))).values()]).toEqual(spots);
    },
  );

  test('loses removed text within a day, from every older version of a spot', async () => {
    await receive([rated(0), rated(500)]);
    await receive([], START + DAY_MS);
    await receive(
      [
        { ...spots[0], comments: spots[0].comments.slice(1) },
        { id: spots[100].id, status: 'hidden' },
        { ...spots[200], authorName: null },
        { ...spots[300], address: 'Другая улица' },
      ],
      START + DAY_MS,
    );
    const { segment } = copy.pins.get(spots[501].id);
    await copy.tidy(START + 2 * DAY_MS);
    const texts = ['Отзыв 0.', 'Отзыв 100.', 'Водитель 200', 'улица, 300', 'Отзыв 1.'];
    expect(texts.filter((text) => storedText().includes(text))).toEqual(['Отзыв 1.']);
    expect(copy.pins.get(spots[501].id).segment).toBe(segment);
  });
});
