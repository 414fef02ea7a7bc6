import type { Schema } from '@/shared/api/types';

export type CycleProfile = Schema<'CycleProfile'>;
export type JourneyOption = Schema<'JourneyOption'>;
export type JourneyRequest = Schema<'JourneyRequest'>;
export type Leg = Schema<'Leg'>;
export type Step = Schema<'Step'>;
