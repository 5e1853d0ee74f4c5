import CRC32 from 'crc-32';

/** Tells a file of the pack from another, or from a damaged copy. `before` is that of earlier bytes. */
export function fingerprintOf(bytes, before = '0') {
  return (CRC32.buf(bytes, parseInt(before, 16) | 0) >>> 0).toString(16);
}
