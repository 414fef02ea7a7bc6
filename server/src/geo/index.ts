export * from './boundary.js';
export * from './coordinate.js';
