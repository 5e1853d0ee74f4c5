import { accountDeleted, countContributions, findProfile } from './profiles.js';

/** The caller's profile as it is now, since `account` may be from before a change. */
export async function readProfile({ db, media }, { id, role }) {
  const profile = await findProfile(db, id);
  if (profile.deletedAt) throw accountDeleted();
  return {
    id,
    displayName: profile.displayName,
    avatarUrl: media.avatarUrl(profile.avatarKey),
    role,
    createdAt: profile.createdAt,
    deletedAt: null,
    email: profile.email,
    hasPassword: Boolean(profile.passwordHash),
    hasDefaultName: profile.hasDefaultName,
    counts: await countContributions(db, id),
  };
}
