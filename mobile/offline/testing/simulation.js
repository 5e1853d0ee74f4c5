import { MINUTE_MS } from '@free-parking-map/rules';
import fc from 'fast-check';
import { newSpot } from '../../../server/testing/client.js';
import { createDevice, LINKS, onCalls } from './device';
import { bearsOn, commentSubject, expectLedgerSettled, photoSubject } from './ledger';
import { proxyPage, rateLimited, serverFull, SYNC_CALLS, WRITE_CALLS } from './serverFaults';

const DEVICES = 3;
const pickFrom = (items, number) => items[number % items.length];

/** Each gives `[subject, value, write, subjectOfPhoto?]`, or nothing if it does not apply. */
const WRITES = {
  createSpot({ device, mark }) {
    const spot = newSpot({ description: mark });
    const photo = device.takePhoto();
    const write = (writes) => writes.createSpot(spot, [photo]);
    return [`spot ${spot.id}`, mark, write, photoSubject({ ...photo, spotId: spot.id })];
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
    const write = (writes) => writes.addPhoto(spot.id, photo);
    return spot && [photoSubject({ ...photo, spotId: spot.id }), true, write];
  },
  deletePhoto: ({ photo }) =>
    photo && [photoSubject(photo), undefined, (writes) => writes.deletePhoto(photo)],
  // Two drivers are too few to hide a spot.
  report({ spot }) {
    const report = { spotId: spot?.id, targetType: 'spot', targetId: spot?.id, reason: 'spam' };
    return spot && [`report ${spot.id}`, true, (writes) => writes.report(report)];
  },
  rename: ({ mark }) => ['name', mark, (writes) => writes.rename(mark)],
  avatar({ device, number }) {
    const photo = number % 3 > 0 ? device.takePhoto() : null;
    return ['avatar', photo ? true : undefined, (writes) => writes.setAvatar(photo)];
  },
};

const CREATED_SUBJECTS = {
  createSpot: ({ spotId }) => `spot ${spotId}`,
  comment: ({ spotId, payload }) => commentSubject({ spotId, ...payload }),
  photo: ({ spotId, payload }) => photoSubject({ spotId, ...payload }),
};

/** What a discarded create made must end up gone. Any other op may or may not have arrived. */
async function discard({ device, ledger, number }) {
  const op = pickFrom(device.state().pendingOps, number);
  if (!op) return;
  const wasDiscarded = await device.unlessKilled(device.writes.discard(op.id));
  if (wasDiscarded === false) return;
  const { accountId } = op;
  const subject = CREATED_SUBJECTS[op.kind]?.(op);
  if (subject) {
    ledger.push({ accountId, device, subject, isSaved: wasDiscarded });
    return;
  }
  // The op took the place of earlier unsent ones, and a deletion that of the create too.
  const wasReplaced = (entry) => !CREATED_SUBJECTS[entry.action] || op.kind.startsWith('delete');
  for (const entry of ledger) {
    const isOwn = entry.device === device && entry.accountId === accountId;
    if (isOwn && bearsOn(op, entry.subject) && wasReplaced(entry)) entry.isSaved = false;
  }
}

/** A link that does `fault` to the calls whose bit is set in `pattern`, over and over. */
function flaky(fault, pattern) {
  let count = 0;
  return (config, forward) =>
    (pattern & (1 << (count++ % 6)) ? fault : LINKS.working)(config, forward);
}

/** Passes small calls, and hangs on an upload or a page of the feed that asks for many spots. */
function freezing(config, forward) {
  const isLargePage =
    config.method === 'get' && config.url === '/spots' && !(config.params?.limit <= 20);
  return (isLargePage || config.data instanceof FormData ? LINKS.silent : LINKS.working)(
    config,
    forward,
  );
}

/**
 * Takes a backup, or restores the one taken. No sync succeeds between the two, so the devices
 * still hold all that the restore loses, and none of it may stay lost.
 */
async function backUpOrRestore({ backend, devices, backup }) {
  for (const device of devices) await device.settle();
  await (backup.isTaken ? backend.restore() : backend.backUp());
  backup.isTaken = !backup.isTaken;
}

const refusing = (answer, pattern) => onCalls(WRITE_CALLS, flaky(answer, pattern));

const EVENTS = {
  discard,
  backUpOrRestore,
  freeze: ({ device }) => (device.link = freezing),
  limitRate: ({ device, number }) => (device.link = refusing(rateLimited(number * 5), number)),
  fillServer: ({ device, number }) => (device.link = refusing(serverFull, number)),
  answerAsProxy: ({ device, number }) => (device.link = refusing(proxyPage(403), number)),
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

const FREQUENT = ['comment', 'discard', 'discard', 'dropAnswers', 'goOffline'];

export const schedules = fc.array(
  fc.record({
    action: fc.constantFrom(...FREQUENT, ...Object.keys(WRITES), ...Object.keys(EVENTS)),
    deviceNumber: fc.nat(DEVICES - 1),
    number: fc.nat(63),
    settles: fc.boolean(),
  }),
  { minLength: 30, maxLength: 50 },
);

async function play(step, mark, world) {
  const { devices, drivers, ledger } = world;
  const { action, number } = step;
  const device = devices[step.deviceNumber];
  if (device.isDead()) await device.launch();
  if (EVENTS[action]) return EVENTS[action]({ ...world, device, number });
  const { session, pins, activity } = device.state();
  const spots = pins.filter(({ authorId }) => drivers.some(({ id }) => id === authorId));
  const { accountId } = session;
  const details = await device.unlessKilled(device.engine.readSpots(spots.map(({ id }) => id)));
  if (device.isDead()) return;
  const photos = [...details.values()].flatMap((spot) => spot?.photos ?? []);
  const own = (items) => items.filter(({ authorId }) => authorId === accountId);
  const [subject, value, write, subjectOfPhoto] =
    (accountId &&
      WRITES[action]({
        device,
        number,
        mark,
        spot: pickFrom(spots, number),
        ownSpot: pickFrom(own(spots), number),
        photo: pickFrom(own(photos), number),
        comment: pickFrom(activity.comments, number),
      })) ||
    [];
  if (!write) return;
  const entry = { accountId, device, action, subject, value, isSaved: false };
  const entries = [
    entry,
    ...(subjectOfPhoto ? [{ ...entry, subject: subjectOfPhoto, value: true }] : []),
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

const versionsIn = (spots) =>
  [...spots.values()].map(({ id, updatedAt }) => `version ${updatedAt} of ${id}`).sort();

/** Plays one schedule, then checks that nothing was lost, repeated or misattributed. */
export async function simulate(backend, steps) {
  const drivers = [await backend.signIn(), await backend.signIn()];
  const ledger = [];
  for (const driver of drivers) {
    const { id } = await driver.addSpot({ description: 'seed' });
    ledger.push({ accountId: driver.id, subject: `spot ${id}`, value: 'seed', isSeed: true });
  }
  const backup = { isTaken: false };
  const noSync = onCalls(SYNC_CALLS, LINKS.down);
  const adapter = (config) => (backup.isTaken ? noSync : LINKS.working)(config, backend.adapter);
  const devices = [];
  while (devices.length < DEVICES) {
    const device = createDevice(
      { ...backend, adapter },
      {
        platform: pickFrom(['ios', 'android'], devices.length),
      },
    );
    devices.push(await (await device.launch()).signIn(pickFrom(drivers, devices.length)));
  }
  const world = { backend, devices, drivers, ledger, backup };
  for (const [index, step] of steps.entries()) await play(step, `m${index}`, world);
  if (backup.isTaken) await backUpOrRestore(world);

  const flagged = await drain(devices, drivers);
  const feed = await backend.readFeed();
  for (const device of devices) {
    await device.engine.signOut();
    await device.sync();
    const copy = await device.engine.readSpots(device.state().pins.map(({ id }) => id));
    expect(versionsIn(copy)).toEqual(versionsIn(feed));
    expect(copy).toEqual(feed);
    device.kill();
  }

  for (const driver of drivers) await expectLedgerSettled(ledger, driver, feed, flagged);
  const stuck = flagged.filter((op) => op.state === 'pending');
  const failed = flagged.filter((op) => op.state !== 'pending');
  const failedSpotIds = failed.map((op) => op.spotId);
  failed.forEach((op) =>
    expect(['not_found', 'check_too_soon', 'network']).toContain(op.lastError),
  );
  expect(stuck.filter((op) => !failedSpotIds.includes(op.spotId))).toEqual([]);
}
