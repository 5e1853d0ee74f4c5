const DEVICES_KEPT = 20;

/** The phones on which each driver has signed in. Only the phone itself knows its `deviceId`. */
export function createDevices(db, digest) {
  return {
    async isKnown({ email, deviceId }) {
      if (!deviceId) return false;
      const rows = await db.query(
        `SELECT 1 FROM known_devices JOIN profiles ON profiles.id = account_id
         WHERE email = $1 AND device_digest = $2`,
        [email, digest(email, deviceId)],
      );
      return rows.length > 0;
    },

    async remember(tx, { id, email }, deviceId, now) {
      if (!deviceId) return;
      await tx.query(
        `INSERT INTO known_devices (account_id, device_digest, signed_in_at) VALUES ($1, $2, $3)
         ON CONFLICT (account_id, device_digest) DO UPDATE SET signed_in_at = $3`,
        [id, digest(email, deviceId), new Date(now)],
      );
      await tx.query(
        `DELETE FROM known_devices WHERE account_id = $1 AND device_digest IN (
           SELECT device_digest FROM known_devices WHERE account_id = $1
           ORDER BY signed_in_at DESC OFFSET $2)`,
        [id, DEVICES_KEPT],
      );
    },

    forget: (tx, accountId) =>
      tx.query('DELETE FROM known_devices WHERE account_id = $1', [accountId]),
  };
}
