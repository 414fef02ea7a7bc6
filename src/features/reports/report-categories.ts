import { z } from 'zod';

import type { ReportCategory } from './api';

export const CATEGORY_LABELS: Record<ReportCategory, string> = {
  vandalism: 'Vandalism',
  shelter: 'Shelter',
  sign: 'Sign',
  lighting: 'Lighting',
  timetableCase: 'Timetable case',
  other: 'Other',
};

export const categorySchema = z.enum(Object.keys(CATEGORY_LABELS) as ReportCategory[]);
