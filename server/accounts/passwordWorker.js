import { createHmac } from 'node:crypto';
import bcrypt from 'bcryptjs';
import { workerData } from 'piscina';

// Has the cost of a real hash, so that an account without a password takes as long to refuse.
const DECOY = bcrypt.genSaltSync(workerData.cost).padEnd(60, '.');

/**
 * bcrypt reads only 72 bytes, which is 36 Cyrillic letters, so it is given a digest of the whole.
 * Keyboards differ in whether "й" is one code point or two, hence the normalisation.
 */
const condense = (password) =>
  createHmac('sha256', 'free-parking-map').update(password.normalize('NFKC')).digest('base64');

export const hash = ({ password }) => bcrypt.hashSync(condense(password), workerData.cost);

export const matches = ({ password, passwordHash }) =>
  bcrypt.compareSync(condense(password), passwordHash ?? DECOY) && Boolean(passwordHash);
