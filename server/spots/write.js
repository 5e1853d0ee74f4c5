import { holdAccount } from '../accounts/profiles.js';
import { isRepeatedEdit } from './replay.js';

/** Runs `work({ tx, account, now, geo, media })` as one transaction of a driver who still exists. */
export function writeAs(services, account, work) {
  const { db, geo, media } = services;
  return db.transaction(async (tx) => {
    await holdAccount(tx, account.id);
    return work({ tx, account, now: services.now(), geo, media });
  });
}

/** The same for an edit. If the request is a repeat, `answerRepeat` runs in place of `work`. */
export function editOnce(services, req, work, answerRepeat = () => {}) {
  return writeAs(services, req.account, async (write) =>
    (await isRepeatedEdit(write.tx, req, write.now)) ? answerRepeat(write) : work(write),
  );
}
