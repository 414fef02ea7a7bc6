import type { AppContext } from '../../context.js';
import type { Database } from '../../database/connection.js';
import { lockRecordOwner } from '../auth/users.js';
import { queueMail } from '../mail/outbox.js';
import { assertStatusChange, type OfficerStatusChange } from '../status-changes/officer-status-change.js';
import { renderReportMail } from './report-mail.js';
import { createReportNotFoundError } from './repository.js';
import { REPORT_TRANSITIONS, type ReportStatus } from './rules.js';

const REMOVED_DESCRIPTION = 'The council removed this description because it identified someone.';

/** An officer's change. The e-mail for a resolution or a rejection is queued in the same transaction. */
export async function changeReportStatus(
  { database, clock }: AppContext,
  reportId: string,
  change: OfficerStatusChange<ReportStatus>,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await lockRecordOwner(transaction, 'reports', reportId);
    const row = await transaction
      .selectFrom('reports')
      .select(['userId', 'status', 'version', 'stopName', 'category'])
      .where('id', '=', reportId)
      .where('submittedAt', 'is not', null)
      .forUpdate()
      .executeTakeFirstOrThrow(() => createReportNotFoundError(reportId));
    assertStatusChange(row, change, REPORT_TRANSITIONS);

    const now = clock.now();
    const { status, officerEmail } = change;
    const note = change.note || undefined;
    await transaction
      .updateTable('reports')
      .set({ status, version: row.version + 1 })
      .where('id', '=', reportId)
      .execute();
    await transaction
      .insertInto('reportStatusChanges')
      .values({ reportId, status, note, officerEmail, changedAt: now })
      .execute();

    const mail = renderReportMail({ ...row, status }, note);
    if (mail && row.userId) await queueMail(transaction, row.userId, mail, now);
  });
}

export async function removeReportPhoto(database: Database, reportId: string, photoId: string): Promise<void> {
  await database
    .deleteFrom('reportPhotos')
    .where((eb) => eb.and({ id: photoId, reportId }))
    .execute();
}

export async function removeReportDescription(database: Database, reportId: string): Promise<void> {
  await database.updateTable('reports').set({ description: REMOVED_DESCRIPTION }).where('id', '=', reportId).execute();
}

/** Part of account deletion: keeps submitted reports, without their owner, their notes or what `redactText` removes. */
export async function anonymiseReports(
  transaction: Database,
  userId: string,
  redactText: (text: string) => string,
): Promise<void> {
  await transaction.deleteFrom('reports').where('userId', '=', userId).where('submittedAt', 'is', null).execute();

  const reports = await transaction
    .selectFrom('reports')
    .select(['id', 'description'])
    .where('userId', '=', userId)
    .forUpdate()
    .execute();
  for (const { id, description } of reports) {
    await transaction
      .updateTable('reports')
      .set({ userId: null, description: redactText(description) })
      .where('id', '=', id)
      .execute();
    // Notes are written to the reporter, so they can name them.
    await transaction.updateTable('reportStatusChanges').set({ note: null }).where('reportId', '=', id).execute();
  }
}
