import type { DistrictStyle } from '../skeleton/districts.js';

/** One round of street growth. A district's rounds go from a few long streets to many short ones. */
export interface GrowthRule {
  lengthM: [minimum: number, maximum: number];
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

export const ROUND_COUNT = 4;

// prettier-ignore
export const GROWTH_RULES: Record<DistrictStyle, GrowthRule[]> = {
  medieval: [
    { lengthM: [130, 400], spacingM: 105, joinProbability: 1, curvature: 0.35, jitter: 0.14 },
    { lengthM: [70, 250], spacingM: 62, joinProbability: 1, curvature: 0.4, jitter: 0.16 },
    { lengthM: [45, 150], spacingM: 46, joinProbability: 1, curvature: 0.4, jitter: 0.18 },
    { lengthM: [34, 70], spacingM: 40, joinProbability: 0.7, curvature: 0.3, jitter: 0.15 },
  ],
  victorian: [
    { lengthM: [220, 650], spacingM: 175, joinProbability: 1, curvature: 0.03, jitter: 0, alignment: 'grid' },
    { lengthM: [95, 420], spacingM: 52, joinProbability: 1, curvature: 0, jitter: 0, alignment: 'axis' },
    { lengthM: [70, 260], spacingM: 52, joinProbability: 1, curvature: 0, jitter: 0, alignment: 'grid' },
    { lengthM: [45, 120], spacingM: 50, joinProbability: 0.8, curvature: 0, jitter: 0 },
  ],
  interwar: [
    { lengthM: [300, 750], spacingM: 170, joinProbability: 1, curvature: 0.35, jitter: 0 },
    { lengthM: [170, 480], spacingM: 74, joinProbability: 1, curvature: 0.7, jitter: 0 },
    { lengthM: [100, 300], spacingM: 68, joinProbability: 0.85, curvature: 0.5, jitter: 0 },
    { lengthM: [50, 110], spacingM: 60, joinProbability: 0.2, curvature: 0.1, jitter: 0 },
  ],
  estate: [
    { lengthM: [280, 650], spacingM: 170, joinProbability: 0.7, curvature: 0.7, jitter: 0.07 },
    { lengthM: [120, 280], spacingM: 85, joinProbability: 0.12, curvature: 1, jitter: 0.1 },
    { lengthM: [65, 140], spacingM: 58, joinProbability: 0, curvature: 1.1, jitter: 0.1 },
    { lengthM: [34, 70], spacingM: 50, joinProbability: 0, curvature: 0.9, jitter: 0.08 },
  ],
  industrial: [
    { lengthM: [220, 520], spacingM: 190, joinProbability: 0.8, curvature: 0.2, jitter: 0 },
    { lengthM: [110, 260], spacingM: 140, joinProbability: 0.3, curvature: 0.1, jitter: 0 },
    { lengthM: [70, 120], spacingM: 115, joinProbability: 0, curvature: 0, jitter: 0 },
  ],
  village: [
    { lengthM: [170, 380], spacingM: 160, joinProbability: 0.9, curvature: 0.6, jitter: 0.14 },
    { lengthM: [85, 190], spacingM: 95, joinProbability: 0.3, curvature: 0.8, jitter: 0.1 },
    { lengthM: [45, 90], spacingM: 80, joinProbability: 0, curvature: 0.8, jitter: 0.08 },
  ],
};
