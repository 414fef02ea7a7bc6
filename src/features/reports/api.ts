import { apiClient, REQUEST_TIMEOUT_MS } from '@/shared/api/client';
import type { Schema } from '@/shared/api/types';

export type Report = Schema<'Report'>;
export type ReportCategory = Schema<'ReportCategory'>;

export async function createReport(request: Schema<'ReportRequest'>, signal: AbortSignal): Promise<Report> {
  return (await apiClient.post<Report>('/reports', request, { signal })).data;
}

/** Photos can take minutes on a weak signal, so the timeout restarts whenever the upload progresses. */
export async function uploadReportPhotos(reportId: string, formData: FormData, signal: AbortSignal): Promise<string[]> {
  const controller = new AbortController();
  const abortUpload = () => controller.abort();
  let timer = setTimeout(abortUpload, REQUEST_TIMEOUT_MS);
  if (signal.aborted) abortUpload();
  signal.addEventListener('abort', abortUpload);

  try {
    const response = await apiClient.post<Schema<'PhotoUrlList'>>(`/reports/${reportId}/photos`, formData, {
      headers: { 'Content-Type': 'multipart/form-data' },
      signal: controller.signal,
      timeout: 0,
      onUploadProgress() {
        clearTimeout(timer);
        timer = setTimeout(abortUpload, REQUEST_TIMEOUT_MS);
      },
    });
    return response.data.photoUrls;
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abortUpload);
  }
}

export async function fetchOpenReports(stopId: string, signal: AbortSignal): Promise<Schema<'OpenReport'>[]> {
  return (await apiClient.get<Schema<'OpenReportList'>>('/reports/open', { params: { stopId }, signal })).data.reports;
}

export function getPhotoUrl(photoPath: string, size: 'full' | 'thumbnail'): string {
  return apiClient.getUri({ url: photoPath, params: { size } });
}
