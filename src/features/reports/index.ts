export const MyReportsScreen = () => null;
export const ReportDamageScreen = () => null;
export const ReportDetailScreen = () => null;
