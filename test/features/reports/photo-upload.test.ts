import type { AxiosProgressEvent, InternalAxiosRequestConfig } from 'axios';

import { uploadReportPhotos } from '@/features/reports/api';
import { apiClient } from '@/shared/api/client';
import { replyNever } from '@test/support/stub-api';

async function startUpload(signal = new AbortController().signal) {
  const adapter = jest.fn((_config: InternalAxiosRequestConfig) => replyNever());
  apiClient.defaults.adapter = adapter;
  void uploadReportPhotos('report-1', new FormData(), signal);
  await jest.advanceTimersByTimeAsync(0);
  return adapter.mock.calls[0]![0];
}

test('an upload is aborted after 10 seconds without progress', async () => {
  const { signal } = await startUpload();

  jest.advanceTimersByTime(10_000);

  expect(signal?.aborted).toBe(true);
});

test('a slow upload continues while it makes progress', async () => {
  const { signal, onUploadProgress, timeout } = await startUpload();

  for (let step = 0; step < 6; step++) {
    jest.advanceTimersByTime(9_000);
    onUploadProgress?.({ loaded: step } as AxiosProgressEvent);
  }

  expect([signal?.aborted, timeout]).toEqual([false, 0]);
});

test("the caller's signal aborts the upload", async () => {
  const controller = new AbortController();
  const { signal } = await startUpload(controller.signal);

  controller.abort();

  expect(signal?.aborted).toBe(true);
});
