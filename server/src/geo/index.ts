export * from './boundary.js';
export * from './bounds.js';
export * from './coordinate.js';
export * from './segment.js';
