import { z } from 'zod';

const CURSOR = /^([0-9a-f]{8})_(\d{1,15})_(\d{1,15})$/;
const isoTime = z.union([z.iso.datetime({ offset: true }), z.iso.date()]);

export const epochTag = (epoch) => epoch.slice(0, 8);

/** Names the last change that a client has: its epoch, its position and its time (ms). */
export const writeCursor = ({ tag, position, time }) => `${tag}_${position}_${time}`;

/** Reads `updatedAfter` as `{ tag, position, time }`, as `{ time }` alone, or as nothing. */
export const cursorSchema = z.string().transform((text, context) => {
  if (text === '') return undefined;
  const [, tag, position, time] = text.match(CURSOR) ?? [];
  if (tag) return { tag, position: Number(position), time: Number(time) };
  // The plus of an offset arrives as a space unless it was escaped.
  const iso = text.replace(/ (?=\d\d:\d\d$)/, '+');
  if (isoTime.safeParse(iso).success) return { time: Date.parse(iso) };
  context.addIssue({ code: 'custom', message: 'must be a syncedAt value or an ISO 8601 time' });
  return z.NEVER;
});
