import { z } from 'zod';
import { BinaryBody } from '../../http/response-bodies.js';
import { defineRoute } from '../../http/route.js';
import { getUploadedFiles, parsePhotoUpload } from './photo-upload.js';
import { getReport, getReportPhoto, listOpenReports, listReports } from './repository.js';
import {
  openReportListSchema,
  photoSizeSchema,
  photoUploadSchema,
  photoUrlListSchema,
  reportListSchema,
  reportRequestSchema,
  reportSchema,
  stopIdSchema,
} from './schemas.js';
import { saveReport, saveReportPhotos } from './service.js';

export const reportRoutes = [
  defineRoute({
    method: 'get',
    path: '/reports',
    operationId: 'listReports',
    summary: "List the caller's reports, newest first",
    access: 'traveller',
    response: reportListSchema,
    handler: async ({ caller, context }) => ({ reports: await listReports(context.database, caller.userId) }),
  }),
  defineRoute({
    method: 'post',
    path: '/reports',
    operationId: 'createReport',
    summary: 'Create a report. Officers receive it once its photos are stored.',
    access: 'traveller',
    body: reportRequestSchema,
    response: reportSchema,
    status: 201,
    handler: ({ body, caller, context }) => saveReport(context, caller.userId, body),
  }),
  defineRoute({
    method: 'get',
    path: '/reports/open',
    operationId: 'listOpenReports',
    summary: 'List the categories that already have an open report at a stop',
    access: 'traveller',
    query: z.object({ stopId: stopIdSchema }),
    response: openReportListSchema,
    handler: async ({ query, context }) => ({ reports: await listOpenReports(context.database, query.stopId) }),
  }),
  defineRoute({
    method: 'post',
    path: '/reports/:id/photos',
    operationId: 'uploadReportPhotos',
    summary: "Store all of a report's photos",
    access: 'traveller',
    params: z.object({ id: z.uuid() }),
    binaryBody: { mediaType: 'multipart/form-data', schema: photoUploadSchema, parser: parsePhotoUpload },
    response: photoUrlListSchema,
    status: 201,
    async handler({ params, caller, context, request }) {
      const { photoUrls } = await saveReportPhotos(context, caller.userId, params.id, getUploadedFiles(request));
      return { photoUrls };
    },
  }),
  defineRoute({
    method: 'get',
    path: '/reports/:id/photos/:photoId',
    operationId: 'getReportPhoto',
    summary: "Get a photo of one of the caller's reports",
    access: 'traveller',
    params: z.object({ id: z.uuid(), photoId: z.uuid() }),
    query: z.object({ size: photoSizeSchema }),
    responseMediaType: 'image/jpeg',
    async handler({ params, query, caller, context }) {
      const report = await getReport(context.database, caller.userId, params.id);
      return new BinaryBody(
        'image/jpeg',
        await getReportPhoto(context.database, report.id, params.photoId, query.size),
      );
    },
  }),
];
