const MOST = 0.5;
// The city does not shrink this much between two extracts.
const TOO_MUCH_FOR_A_DAY = 0.01;
const NAMES = { addresses: 'addresses', streets: 'streets', features: 'map features' };

const count = (number) => number.toLocaleString('en');

/**
 * Refuses an extract that would lose most of what is stored, or that both shows a sign of a cut
 * and lacks a part of it. `stored` and `found` hold counts by kind.
 */
export function refuseLosses(pbf, { stored, found, cutSign }) {
  const mayLose = cutSign ? TOO_MUCH_FOR_A_DAY : MOST;
  const lost = Object.keys(NAMES).filter((kind) => found[kind] < stored[kind] * (1 - mayLose));
  if (lost.length === 0) return;
  const losses = lost
    .map((kind) => `${count(found[kind])} ${NAMES[kind]} where ${count(stored[kind])} are stored`)
    .join(', and ');
  const problem = cutSign
    ? `seems cut off: ${cutSign}. It has ${losses}. Download it again or, if it is whole,`
    : `has only ${losses}. If that is meant,`;
  throw pbf.refuse(`${problem} add --allow-loss`);
}
