import {
  commentEditSchema,
  favoriteSchema,
  parseInput,
  pick,
  profileEditSchema,
  ratingSchema,
  reportSchema,
} from '@free-parking-map/rules';
import { checkWrites } from './checkWrites';
import { withEditedCreate } from './edits';
import { createPlanner, planDeletion, planPhotos } from './planner';
import { spotWrites } from './spotWrites';
import { waitingWrites } from './waitingWrites';

/** Everything that a driver can change. Each write resolves once it is on disk and in view. */
export function createWrites(parts) {
  const { clock, newId } = parts;
  const change = createPlanner(parts);

  const add = (kind, spotId, payload) =>
    change(spotId, ({ make }) => ({ put: [make(kind, payload)] }));

  /** Only the last word counts, so that an old op, tried again, cannot undo a newer one. */
  const replace = (kind, spotId, payload) =>
    change(spotId, ({ unsent, make }) => ({
      put: [make(kind, payload)],
      remove: unsent.filter((op) => op.kind === kind && op.spotId === spotId),
    }));

  const erase = (kind, item, shownFields) =>
    change(item.spotId, (context) => planDeletion(kind, item.id, context, pick(item, shownFields)));

  return {
    ...spotWrites(change, parts),
    ...checkWrites(change, parts),
    ...waitingWrites(change, parts),

    rate: async (spotId, stars) => replace('rating', spotId, parseInput(ratingSchema, { stars })),
    setFavorite: (spotId, isFavorite) => replace('favorite', spotId, { isFavorite }),
    nameFavorite: async (spotId, name) =>
      replace('favorite', spotId, { isFavorite: true, ...parseInput(favoriteSchema, { name }) }),

    comment: async (spotId, text) =>
      add('comment', spotId, {
        id: newId(),
        ...parseInput(commentEditSchema, { text }),
        createdAt: new Date(clock.now()).toISOString(),
      }),

    async editComment({ id, spotId }, text) {
      const payload = { id, ...parseInput(commentEditSchema, { text }) };
      await change(spotId, ({ unsent, make }) => ({
        put: withEditedCreate(make('editComment', payload), id, unsent),
        remove: unsent.filter((op) => op.kind === 'editComment' && op.payload.id === id),
      }));
    },
    deleteComment: (comment) => erase('deleteComment', comment, ['text']),

    addPhoto: (spotId, photo) =>
      change(spotId, (context) => ({ put: planPhotos([photo], context, clock.now()) })),
    deletePhoto: (photo) => erase('deletePhoto', photo, ['url', 'thumbnailUrl', 'localPath']),

    report: async ({ spotId, ...report }) =>
      add('report', spotId, parseInput(reportSchema, { ...report, id: newId() })),

    rename: async (displayName) =>
      replace('rename', null, parseInput(profileEditSchema, { displayName })),
    setAvatar: (photo) => replace('avatar', null, photo ? { path: photo.path } : {}),
  };
}
