export const REPORT_CATEGORIES = ['vandalism', 'shelter', 'sign', 'lighting', 'timetableCase', 'other'] as const;

export type ReportCategory = (typeof REPORT_CATEGORIES)[number];

export const REPORT_CATEGORY_LABELS: Record<ReportCategory, string> = {
  vandalism: 'Vandalism',
  shelter: 'Shelter',
  sign: 'Sign',
  lighting: 'Lighting',
  timetableCase: 'Timetable case',
  other: 'Other',
};

export const REPORT_STATUSES = ['submitted', 'acknowledged', 'scheduled', 'resolved', 'rejected'] as const;

export type ReportStatus = (typeof REPORT_STATUSES)[number];

export const OPEN_REPORT_STATUSES: readonly ReportStatus[] = ['submitted', 'acknowledged', 'scheduled'];

/** The statuses that an officer can set, by current status. `acknowledged` reopens a report. */
export const REPORT_TRANSITIONS: Record<ReportStatus, readonly ReportStatus[]> = {
  submitted: ['acknowledged', 'scheduled', 'resolved', 'rejected'],
  acknowledged: ['scheduled', 'resolved', 'rejected'],
  scheduled: ['acknowledged', 'resolved', 'rejected'],
  resolved: ['acknowledged'],
  rejected: ['acknowledged'],
};
