import { MINUTE_MS } from '@free-parking-map/rules';
import fc from 'fast-check';
import { newSpot } from '../../../server/testing/client.js';
import { createDevice, LINKS } from './device';

const DEVICES = 3;
const pickFrom = (items, number) => items[number % items.length];

/**
 * Each gives `[subject, value, write, photoSubject?]`, or nothing if it does not apply. A subject is
 * one thing that a driver can set, as `observe` names it; an undefined value means "gone".
 */
const WRITES = {
  createSpot({ device, mark }) {
    const spot = newSpot({ description: mark });
    const photo = device.takePhoto();
    const write = (writes) => writes.createSpot(spot, [photo]);
    return [`spot ${spot.id}`, mark, write, `photo ${spot.id} ${photo.id}`];
  },
  editSpot: ({ ownSpot: spot, mark }) =>
    spot && [`spot ${spot.id}`, mark, (writes) => writes.editSpot(spot.id, { description: mark })],
  deleteSpot: ({ ownSpot: spot, number }) =>
    spot &&
    number % 3 === 0 && [`spot ${spot.id}`, undefined, (writes) => writes.deleteSpot(spot.id)],
  comment: ({ spot, mark }) =>
    spot && [`comment ${spot.id} ${mark}`, mark, (writes) => writes.comment(spot.id, mark)],
  editComment({ comment, mark }) {
    const text = `${comment?.text.split(' ')[0]} ${mark}`;
    return (
      comment && [commentSubject(comment), text, (writes) => writes.editComment(comment, text)]
    );
  },
  deleteComment: ({ comment }) =>
    comment && [commentSubject(comment), undefined, (writes) => writes.deleteComment(comment)],
  rating: ({ spot, number }) =>
    spot && [
      `rating ${spot.id}`,
      1 + (number % 5),
      (writes) => writes.rate(spot.id, 1 + (number % 5)),
    ],
  favorite({ spot, number }) {
    const isFavorite = number % 3 > 0;
    const write = (writes) => writes.setFavorite(spot.id, isFavorite);
    return spot && [`favorite ${spot.id}`, isFavorite || undefined, write];
  },
  check: ({ spot }) => spot && [`check ${spot.id}`, 'free', (writes) => writes.check(spot, 'free')],
  photo({ spot, device }) {
    const photo = device.takePhoto();
    return (
      spot && [`photo ${spot.id} ${photo.id}`, true, (writes) => writes.addPhoto(spot.id, photo)]
    );
  },
};

const commentSubject = ({ spotId, text }) => `comment ${spotId} ${text.split(' ')[0]}`;

/** A link that does `fault` to the calls whose bit is set in `pattern`, over and over. */
function flaky(fault, pattern) {
  let count = 0;
  return (config, forward) =>
    (pattern & (1 << (count++ % 6)) ? fault : LINKS.working)(config, forward);
}

const EVENTS = {
  dropRequests: ({ device, number }) => (device.link = flaky(LINKS.down, number)),
  dropAnswers: ({ device, number }) => (device.link = flaky(LINKS.losesAnswer, number)),
  goOffline: ({ device }) => (device.link = LINKS.down),
  goOnline: ({ device }) => (device.link = LINKS.working),
  kill: ({ device, number }) => device.killAfterWrites(number % 8),
  restart: ({ device }) => device.launch(),
  wait: ({ device, number }) => device.advance(number * 1000),
  sync: ({ device }) => device.sync(),
  async switchAccount({ device, drivers, number }) {
    await device.unlessKilled(device.engine.signOut());
    await device.signIn(pickFrom(drivers, number));
  },
};

export const schedules = fc.array(
  fc.record({
    action: fc.constantFrom('comment', ...Object.keys(WRITES), ...Object.keys(EVENTS)),
    deviceNumber: fc.nat(DEVICES - 1),
    number: fc.nat(63),
    settles: fc.boolean(),
  }),
  { minLength: 20, maxLength: 40 },
);

/** What the server holds for one driver: a list of values for each subject. */
async function observe(driver, feed) {
  const { ratings, checks, comments } = await driver.read('/me/activity');
  const { favorites } = await driver.read('/favorites');
  const own = (items) => items.filter(({ authorId }) => authorId === driver.id);
  const photos = [...feed.values()].flatMap((spot) => spot.photos);
  const found = new Map();
  const add = (subject, value) => found.set(subject, [...(found.get(subject) ?? []), value]);
  own([...feed.values()]).forEach(({ id, description }) => add(`spot ${id}`, description));
  own(photos).forEach(({ spotId, id }) => add(`photo ${spotId} ${id}`, true));
  comments.forEach((comment) => add(commentSubject(comment), comment.text));
  ratings.forEach(({ spotId, stars }) => add(`rating ${spotId}`, stars));
  checks.forEach(({ spotId, verdict }) => add(`check ${spotId}`, verdict));
  favorites.forEach(({ spotId }) => add(`favorite ${spotId}`, true));
  return found;
}

/** Devices race, so any device's last saved value may win, and so may a write cut short by a kill. */
function expectSubjectSettled(subject, entries, values) {
  const isOverwritten = (entry, index) =>
    entries.slice(index + 1).some((later) => later.isSaved && later.device === entry.device);
  const allowed = entries
    .filter((entry, index) => !isOverwritten(entry, index))
    .map(({ value }) => value);
  if (!entries.some(({ isSaved }) => isSaved)) allowed.push(undefined);
  expect({ subject, rows: values.slice(1) }).toEqual({ subject, rows: [] });
  expect(allowed.map((value) => [subject, value])).toContainEqual([subject, values[0]]);
}

async function play(step, mark, { devices, drivers, ledger }) {
  const { action, number } = step;
  const device = devices[step.deviceNumber];
  if (device.isDead()) await device.launch();
  if (EVENTS[action]) return EVENTS[action]({ device, drivers, number });
  const { session, pins, activity } = device.state();
  const spots = pins.filter(({ authorId }) => drivers.some(({ id }) => id === authorId));
  const { accountId } = session;
  const [subject, value, write, photoSubject] =
    (accountId &&
      WRITES[action]({
        device,
        number,
        mark,
        spot: pickFrom(spots, number),
        ownSpot: pickFrom(
          spots.filter(({ authorId }) => authorId === accountId),
          number,
        ),
        comment: pickFrom(activity.comments, number),
      })) ||
    [];
  if (!write) return;
  const entry = { accountId, device, subject, value, isSaved: false };
  const entries = [
    entry,
    ...(photoSubject ? [{ ...entry, subject: photoSubject, value: true }] : []),
  ];
  ledger.push(...entries);
  await device.unlessKilled(
    write(device.writes).then(
      () => entries.forEach((saved) => (saved.isSaved = true)),
      (error) => expect(error.code).toBe('check_too_soon'),
    ),
  );
  if (step.settles) await device.settle();
}

/** Lets each account's work on each device go. Gives the ops that ended flagged. */
async function drain(devices, drivers) {
  const flagged = [];
  for (const device of devices) {
    device.link = LINKS.working;
    await device.launch();
    for (const driver of drivers) {
      await device.signIn(driver);
      const isBusy = () => device.state().pendingOps.some(({ state }) => state === 'pending');
      for (let minutes = 0; minutes < 11 && isBusy(); minutes += 1) await device.advance(MINUTE_MS);
      flagged.push(...device.state().pendingOps);
    }
  }
  return flagged;
}

/** Plays one schedule, then checks that nothing was lost, repeated or misattributed. */
export async function simulate(backend, steps) {
  const drivers = [await backend.signIn(), await backend.signIn()];
  const ledger = [];
  for (const driver of drivers) {
    const { id } = await driver.addSpot({ description: 'seed' });
    ledger.push({ accountId: driver.id, subject: `spot ${id}`, value: 'seed', isSeed: true });
  }
  const devices = [];
  while (devices.length < DEVICES) {
    const device = createDevice(backend, {
      platform: pickFrom(['ios', 'android'], devices.length),
    });
    devices.push(await (await device.launch()).signIn(pickFrom(drivers, devices.length)));
  }
  for (const [index, step] of steps.entries())
    await play(step, `m${index}`, { devices, drivers, ledger });

  const flagged = await drain(devices, drivers);
  const feed = await backend.readFeed();
  for (const device of devices) {
    await device.engine.signOut();
    await device.sync();
    expect(await device.engine.readSpots(device.state().pins.map(({ id }) => id))).toEqual(feed);
    device.kill();
  }

  const wasDeleted = (spotId) =>
    !feed.has(spotId) && ledger.some((entry) => entry.subject === `spot ${spotId}` && !entry.value);
  for (const driver of drivers) {
    const found = await observe(driver, feed);
    const mine = ledger.filter(({ accountId }) => accountId === driver.id);
    for (const subject of new Set([...mine.map((entry) => entry.subject), ...found.keys()])) {
      const [noun, spotId] = subject.split(' ');
      const isFlagged = flagged.some(
        (op) =>
          op.accountId === driver.id &&
          op.spotId === spotId &&
          (op.kind === 'createSpot' || op.kind.toLowerCase().includes(noun)),
      );
      const values = found.get(subject) ?? [];
      const entries = mine.filter((entry) => entry.subject === subject);
      const isOutdone = ({ isSeed }) => isSeed && entries.some(({ isSaved }) => isSaved);
      if (isFlagged || wasDeleted(spotId)) expect(values.length).toBeLessThan(2);
      else
        expectSubjectSettled(
          subject,
          entries.filter((entry) => !isOutdone(entry)),
          values,
        );
    }
  }
  const stuck = flagged.filter((op) => op.state === 'pending');
  const failed = flagged.filter((op) => op.state !== 'pending');
  const failedSpotIds = failed.map((op) => op.spotId);
  failed.forEach((op) =>
    expect(['not_found', 'check_too_soon', 'network']).toContain(op.lastError),
  );
  expect(stuck.filter((op) => !failedSpotIds.includes(op.spotId))).toEqual([]);
}
