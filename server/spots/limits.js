import { DAY_MS } from '../../rules/index.js';

// Bounds on lists that could otherwise grow without end. docs/api.md states them.
export const FEED_PAGE_SPOTS = 1000;
export const FEED_PAGE_BYTES = 1024 * 1024;
export const RECENT_CHECKS_SHOWN = 1000;
export const DUPLICATES_SHOWN = 20;
export const FAVORITES_PER_DRIVER = 5000;
export const EDIT_MEMORY_MS = 180 * DAY_MS;
