import type { Job } from './jobs.js';
import { adminJobs } from './modules/admin/jobs.js';
import { authJobs } from './modules/auth/jobs.js';
import { journeyJobs } from './modules/journeys/jobs.js';
import { mailJobs } from './modules/mail/jobs.js';
import { reportJobs } from './modules/reports/jobs.js';

export const scheduledJobs: Job[] = [...authJobs, ...mailJobs, ...reportJobs, ...adminJobs, ...journeyJobs];
