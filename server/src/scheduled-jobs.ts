import type { Job } from './jobs.js';

export const scheduledJobs: Job[] = [];
