import { z } from 'zod';

// Strict, so that a test which parses a real answer fails on any field not listed.
export const shape = z.strictObject;
export const id = z.guid();
export const time = z.iso.datetime();
export const count = z.int().min(0);
export const text = z.string();
export const position = { lat: z.number(), lon: z.number() };
export const authorName = text.nullable().describe('Null for a former driver');
