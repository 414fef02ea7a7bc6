import type { WalkProfile } from '../../routing/street/walking.js';
import type { Mobility } from '../../routing/transit/routing-rules.js';
import type { JourneyRequest } from './schemas.js';

const WALKING_SPEEDS_MPS = { normal: 1.3, slow: 0.9 };

export const NORMAL_MOBILITY = getMobility({ walkingPace: 'normal', stepFree: false });

export function getMobility({ walkingPace, stepFree }: Pick<JourneyRequest, 'walkingPace' | 'stepFree'>): Mobility {
  return { walkingSpeedMps: WALKING_SPEEDS_MPS[walkingPace], isStepFree: stepFree };
}

export function getWalkProfile({ stepFree }: JourneyRequest): WalkProfile {
  return stepFree ? 'stepFree' : 'walk';
}
