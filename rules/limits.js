export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const MOSCOW_BOX = { south: 55.1, west: 36.8, north: 56.1, east: 38.0 };
export const MOSCOW_CENTRE = { lat: 55.7522, lon: 37.6156 };
export const SAME_PLACE_METRES = 30;
/** How far from a house its address still serves. */
export const ADDRESS_METRES = 150;
/** The most spots that one answer to "Same place?" may name. */
export const DISTINCT_SPOTS_LIMIT = 500;

export const SPOT_KINDS = ['courtyard', 'street', 'mall_lot', 'metro', 'park', 'other'];
export const VERDICTS = ['free', 'paid_or_forbidden'];
export const DISPUTE_REASONS = ['paid', 'no_parking', 'barrier', 'other_hours'];
export const SPOT_SIZES = ['1-5', '5-10', '10-20', '20+'];
export const CONDITION_LIMITS = { freeTimes: 4, stayMinutes: 31 * 24 * 60 };
export const REPORT_TARGETS = ['spot', 'comment', 'photo'];
export const REPORT_REASONS = ['wrong_location', 'paid_or_forbidden', 'offensive', 'spam', 'other'];
export const REPORTS_TO_HIDE = 3;
export const COMMENTS_PER_PAGE = 20;

// Lengths are in code points, so that an emoji counts the same on every platform.
export const TEXT_LIMITS = {
  address: { min: 1, max: 200 },
  description: { min: 0, max: 500 },
  comment: { min: 1, max: 1000 },
  report: { min: 0, max: 500 },
  displayName: { min: 2, max: 40 },
  favoriteName: { min: 0, max: 40 },
  password: { min: 8, max: 200 },
  search: { min: 0, max: 500 },
};

/** The most items in each list of a driver's activity. */
export const ACTIVITY_ITEMS_SHOWN = 5000;

export const PHOTO_LIMITS = {
  perNewSpot: 5,
  perSpot: 50,
  longSidePx: 1600,
  jpegQuality: 0.8,
  bytes: 5 * 1024 * 1024,
};
