// For other areas' statements. `accountId` is an SQL expression, whose value may be null.

export const mailboxIdOf = (accountId) =>
  `(SELECT mailbox_id FROM profiles WHERE profiles.id = ${accountId})`;

export const isBanned = (accountId) =>
  `EXISTS (SELECT FROM profiles WHERE profiles.id = ${accountId} AND profiles.is_banned)`;
