import type { MailContent } from '../mail/mailer.js';
import { renderMail } from '../mail/render-mail.js';
import { REPORT_CATEGORY_LABELS } from './rules.js';
import type { ReportRow } from './tables.js';

/** The e-mail for a report's status, or undefined if that status is not announced. */
export function renderReportMail(
  report: Pick<ReportRow, 'status' | 'stopName' | 'category'>,
  note: string | undefined,
): MailContent | undefined {
  const details = [
    { label: 'Stop', value: report.stopName },
    { label: 'Problem', value: REPORT_CATEGORY_LABELS[report.category] },
    ...(note ? [{ label: 'Note', value: note }] : []),
  ];

  if (report.status === 'resolved') {
    return renderMail({
      subject: `Your report at ${report.stopName} is resolved`,
      title: 'Your report is resolved',
      introduction: 'The council has dealt with the problem you reported. Thank you for telling us.',
      details,
      closing: 'If it still isn’t right, please send a new report from the app.',
    });
  }
  if (report.status === 'rejected') {
    return renderMail({
      subject: `Your report at ${report.stopName} has been closed`,
      title: 'Your report has been closed',
      introduction: 'The council has looked at your report and won’t be taking it further.',
      details,
      closing: 'Thank you for taking the time to tell us. You’ll find the council’s contact details in the app.',
    });
  }
  return undefined;
}
