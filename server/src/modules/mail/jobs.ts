import type { Job } from '../../jobs.js';
import { deliverQueuedMail } from './outbox.js';

export const mailJobs: Job[] = [{ name: 'deliver-queued-mail', intervalMs: 5_000, run: deliverQueuedMail }];
