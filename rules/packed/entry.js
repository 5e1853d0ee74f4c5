// A spot in the form that a phone stores. The server packs it once, so that no phone has to.
import { trustFacts } from '../trustFacts.js';
import { dateDetails, packDetails } from './details.js';
import { packPin, unpackPin } from './pin.js';

/** Rises, with a `segment` migration in the app, when the cells or the trust facts change. */
export const PACKED_FORMAT = 2;

export const packEntry = (spot) => ({
  pin: packPin(spot, trustFacts(spot)),
  address: spot.address,
  details: packDetails(spot),
  updatedAt: spot.updatedAt,
});

/** The row that the copy keeps of a packed entry. */
export const rowOfEntry = ({ pin, address, details, updatedAt }) => ({
  pin: unpackPin(pin),
  address,
  details: dateDetails(details, updatedAt),
});
