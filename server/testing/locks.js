import { setTimeout as sleep } from 'node:timers/promises';

export async function untilSomeoneWaits(db) {
  const sql = `SELECT FROM pg_stat_activity
               WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  while ((await db.query(sql)).length === 0) await sleep(10);
}
