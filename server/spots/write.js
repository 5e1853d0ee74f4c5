import { holdAccount, refuseIfBanned } from '../accounts/profiles.js';
import { isRepeatedEdit } from './replay.js';

/**
 * Runs `work({ tx, account, now, daily, geo, media })` as one transaction of a driver who still
 * exists and is not banned.
 */
export function writeAs(services, account, work) {
  const { accounts, db, geo, media } = services;
  return db.transaction(async (tx) => {
    refuseIfBanned(await holdAccount(tx, account.id));
    return work({ tx, account, now: services.now(), daily: accounts.daily, geo, media });
  });
}

/** The same for an edit. If the request is a repeat, `answerRepeat` runs in place of `work`. */
export function editOnce(services, req, work, answerRepeat = () => {}) {
  return writeAs(services, req.account, async (write) =>
    (await isRepeatedEdit(write.tx, req, write.now)) ? answerRepeat(write) : work(write),
  );
}
