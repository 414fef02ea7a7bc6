export { ReportDamageScreen } from './form/ReportDamageScreen';
export { MyReportsScreen } from './list/MyReportsScreen';
export { ReportDetailScreen } from './list/ReportDetailScreen';
export { useReportSummary } from './list/useReportItems';
export { ReportQueueProvider } from './queue/ReportQueueProvider';
