import { holdAccount } from '../accounts/profiles.js';

/** Runs `work({ tx, account, now, geo, media })` as one transaction of a driver who still exists. */
export function writeAs(services, account, work) {
  const { db, geo, media } = services;
  return db.transaction(async (tx) => {
    await holdAccount(tx, account.id);
    return work({ tx, account, now: services.now(), geo, media });
  });
}
