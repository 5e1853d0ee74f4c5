export * from './checks.js';
export * from './errors.js';
export * from './geo.js';
export * from './limits.js';
export * from './ratings.js';
export * from './schemas.js';
export * from './trust.js';
