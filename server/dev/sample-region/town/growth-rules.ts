import type { DistrictStyle } from '../skeleton/districts.js';

/** One round of street growth. A district's rounds go from a few long streets to many short ones. */
export interface GrowthRule {
  lengthM: [minimum: number, maximum: number];
  /** The probability of trying a street from any one node. Low values leave some ground unused. */
  startProbability: number;
  /** The least distance to a parallel street. */
  spacingM: number;
  /** The probability that a street joins the next one it meets instead of ending before it. */
  joinProbability: number;
  /** The greatest steady curvature, in radians per 100 m. */
  curvature: number;
  /** The greatest random change of heading at each vertex, in radians. */
  jitter: number;
  /** Restricts streets to the district's axis, or to that and its perpendicular. */
  alignment?: 'axis' | 'grid';
}

// prettier-ignore
export const GROWTH_RULES: Record<DistrictStyle, GrowthRule[]> = {
  medieval: [
    { lengthM: [150, 400], startProbability: 1, spacingM: 120, joinProbability: 1, curvature: 0.25, jitter: 0.08 },
    { lengthM: [80, 250], startProbability: 0.7, spacingM: 72, joinProbability: 1, curvature: 0.3, jitter: 0.1 },
    { lengthM: [50, 130], startProbability: 0.5, spacingM: 50, joinProbability: 0.9, curvature: 0.2, jitter: 0.1 },
  ],
  victorian: [
    { lengthM: [230, 700], startProbability: 1, spacingM: 200, joinProbability: 1, curvature: 0.05, jitter: 0, alignment: 'grid' },
    { lengthM: [130, 450], startProbability: 1, spacingM: 54, joinProbability: 1, curvature: 0, jitter: 0, alignment: 'axis' },
    { lengthM: [110, 300], startProbability: 1, spacingM: 125, joinProbability: 1, curvature: 0, jitter: 0 },
    { lengthM: [60, 200], startProbability: 1, spacingM: 50, joinProbability: 0.85, curvature: 0, jitter: 0, alignment: 'axis' },
  ],
  interwar: [
    { lengthM: [320, 800], startProbability: 1, spacingM: 210, joinProbability: 1, curvature: 0.22, jitter: 0 },
    { lengthM: [200, 520], startProbability: 1, spacingM: 82, joinProbability: 1, curvature: 0.5, jitter: 0 },
    { lengthM: [130, 320], startProbability: 0.8, spacingM: 80, joinProbability: 0.85, curvature: 0.4, jitter: 0 },
    { lengthM: [50, 110], startProbability: 0.35, spacingM: 72, joinProbability: 0.1, curvature: 0.1, jitter: 0 },
  ],
  estate: [
    { lengthM: [280, 650], startProbability: 1, spacingM: 200, joinProbability: 0.7, curvature: 0.6, jitter: 0.07 },
    { lengthM: [120, 280], startProbability: 0.8, spacingM: 100, joinProbability: 0.1, curvature: 1, jitter: 0.1 },
    { lengthM: [65, 140], startProbability: 0.7, spacingM: 68, joinProbability: 0, curvature: 1.1, jitter: 0.1 },
    { lengthM: [34, 70], startProbability: 0.5, spacingM: 60, joinProbability: 0, curvature: 0.9, jitter: 0.08 },
  ],
  industrial: [
    { lengthM: [220, 520], startProbability: 1, spacingM: 210, joinProbability: 0.8, curvature: 0.15, jitter: 0 },
    { lengthM: [120, 260], startProbability: 0.4, spacingM: 160, joinProbability: 0.3, curvature: 0.1, jitter: 0 },
  ],
  village: [
    { lengthM: [170, 340], startProbability: 0.07, spacingM: 170, joinProbability: 0.9, curvature: 0.5, jitter: 0.12 },
    { lengthM: [85, 190], startProbability: 0.12, spacingM: 100, joinProbability: 0.3, curvature: 0.8, jitter: 0.1 },
    { lengthM: [45, 90], startProbability: 0.1, spacingM: 80, joinProbability: 0, curvature: 0.8, jitter: 0.08 },
  ],
};
