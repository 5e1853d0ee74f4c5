import { z } from 'zod';
import { shapes } from '../../../rules/index.js';

// Strict, so that a test which parses a real answer fails on any field not listed.
export const shape = z.strictObject;
export const { id, time, count } = shapes;
export const text = z.string();
export const position = { lat: z.number(), lon: z.number() };
