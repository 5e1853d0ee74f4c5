import * as accounts from './shapes/accounts.js';
import * as activity from './shapes/activity.js';
import * as comments from './shapes/comments.js';
import { Failure } from './shapes/failure.js';
import * as geo from './shapes/geo.js';
import * as media from './shapes/media.js';
import * as moderation from './shapes/moderation.js';
import { shape, text } from './shapes/parts.js';
import * as spots from './shapes/spots.js';
import * as tiles from './shapes/tiles.js';

const AREAS = [accounts, activity, comments, geo, media, moderation, spots, tiles];

/** The shapes that the document names. */
export const SHAPES = {
  Spot: spots.Spot,
  GoneSpot: spots.GoneSpot,
  Check: spots.Check,
  Comment: comments.Comment,
  Photo: media.Photo,
  Report: moderation.Report,
  Profile: accounts.Profile,
  Token: accounts.Token,
  Failure,
};

/** What each call answers on success: a JSON shape, or a media type. A 204 needs no entry. */
export const ANSWERS = Object.assign({}, ...AREAS.map((area) => area.ANSWERS));

ANSWERS['GET /me/changes'] = shape({
  digests: shape({ profile: text, activity: text, favorites: text }),
  profile: ANSWERS['GET /me'].optional(),
  activity: ANSWERS['GET /me/activity'].optional(),
  favorites: ANSWERS['GET /favorites'].optional(),
});
