import type { QueryClient } from '@tanstack/react-query';
import uuid from 'react-native-uuid';
import { z } from 'zod';

import type { FileAdapter } from '@/shared/platform/platform';
import { defineStoredValue } from '@/shared/storage/stored-value';
import { getStoredValueQuery } from '@/shared/storage/useStoredValue';

import { categorySchema } from '../report-categories';
import { getInterruptedForm } from './interrupted-form';

const queuedReportSchema = z.object({
  id: z.string(),
  stopId: z.string(),
  stopName: z.string(),
  category: categorySchema,
  description: z.string(),
  photoFileNames: z.array(z.string()),
  createdAt: z.string(),
  /** Set when the server has refused the report. It is not sent again until the traveller acts. */
  refusalMessage: z.string().optional(),
});

export type QueuedReport = z.infer<typeof queuedReportSchema>;

export interface DraftPhoto {
  uri: string;
  /** Present if the photo is already in the document directory. */
  fileName?: string;
}

export type ReportDraft = Pick<QueuedReport, 'id' | 'stopId' | 'stopName' | 'category' | 'description'> & {
  photos: DraftPhoto[];
};

/** One account's unsent reports, oldest first, with their photos. It outlives sign-out and restarts. */
export class ReportQueue {
  readonly storage;

  constructor(
    readonly userId: string,
    readonly files: FileAdapter,
    readonly queryClient: QueryClient,
  ) {
    this.storage = defineStoredValue({
      key: `report-queue:${userId}`,
      version: 1,
      schema: z.array(queuedReportSchema),
    });
  }

  /** Adds a report, or replaces the one with the same id. Rejects, leaving the queue as it was, if storage fails. */
  async saveReport({ photos, ...fields }: ReportDraft): Promise<void> {
    const previousReport = (await this.storage.read())?.find(({ id }) => id === fields.id);
    const namedPhotos = photos.map(({ uri, fileName }) => ({
      uri,
      isNew: !fileName,
      fileName: fileName ?? `report-${uuid.v4()}.jpg`,
    }));
    const newPhotos = namedPhotos.filter(({ isNew }) => isNew);
    const report: QueuedReport = {
      ...fields,
      photoFileNames: namedPhotos.map(({ fileName }) => fileName),
      createdAt: previousReport?.createdAt ?? new Date().toISOString(),
    };

    try {
      // The photos are saved first, so that a queued report never lacks them.
      for (const { uri, fileName } of newPhotos) await this.files.saveFile(uri, fileName);
      await this.updateReports((reports) =>
        [...reports.filter(({ id }) => id !== report.id), report].sort((a, b) =>
          a.createdAt.localeCompare(b.createdAt),
        ),
      );
    } catch (error) {
      await this.deleteFiles(newPhotos.map(({ fileName }) => fileName));
      throw error;
    }
    await this.deleteFiles(
      previousReport?.photoFileNames.filter((name) => !report.photoFileNames.includes(name)) ?? [],
    );
  }

  /** With undefined, the report is pending again. */
  setRefusal(reportId: string, refusalMessage: string | undefined): Promise<void> {
    return this.updateReports((reports) =>
      reports.map((report) => (report.id === reportId ? { ...report, refusalMessage } : report)),
    );
  }

  /** The photos are deleted first, so that an interruption cannot leave files that nothing refers to. */
  async removeReport(report: QueuedReport): Promise<void> {
    await this.deleteFiles(report.photoFileNames);
    await this.updateReports((reports) => reports.filter(({ id }) => id !== report.id));
  }

  async eraseReports(): Promise<void> {
    for (const report of (await this.storage.read()) ?? []) await this.removeReport(report);
    await this.storage.remove();
    await getInterruptedForm(this.userId).remove();
  }

  private async updateReports(transform: (reports: QueuedReport[]) => QueuedReport[]): Promise<void> {
    const reports = await this.storage.update((current) => transform(current ?? []));
    this.queryClient.setQueryData(getStoredValueQuery(this.storage).queryKey, reports);
  }

  /** A file that cannot be deleted only takes up space, so it does not fail the operation. */
  private async deleteFiles(fileNames: string[]): Promise<void> {
    await Promise.allSettled(fileNames.map((fileName) => this.files.deleteFile(fileName)));
  }
}
