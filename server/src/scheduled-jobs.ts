import type { Job } from './jobs.js';
import { deleteExpiredOfficerSessions } from './modules/admin/officers.js';
import { authJobs } from './modules/auth/jobs.js';
import { prepareTransitRouter } from './modules/journeys/jobs.js';
import { mailJobs } from './modules/mail/jobs.js';
import { reportJobs } from './modules/reports/jobs.js';

export const scheduledJobs: Job[] = [
  ...authJobs,
  ...mailJobs,
  ...reportJobs,
  deleteExpiredOfficerSessions,
  prepareTransitRouter,
];
