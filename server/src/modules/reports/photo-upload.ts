import type { Request, RequestHandler } from 'express';
import multer from 'multer';
import { DOMAIN_RULES } from '../../domain-rules.js';
import { createRuleError, ProblemError } from '../../http/problem.js';

const { maxPhotoCount, maxPhotoBytes } = DOMAIN_RULES.report;

const parseMultipart = multer({
  limits: { fileSize: maxPhotoBytes, files: maxPhotoCount, fields: 10, fieldSize: 1024, parts: 20 },
}).any();

/** multer's errors carry no HTTP status. */
function convertUploadError(error: unknown): ProblemError {
  const code = error instanceof multer.MulterError ? error.code : undefined;
  if (code === 'LIMIT_FILE_SIZE') {
    return createRuleError('photos', 'photo_too_large', `Each photo must be at most ${maxPhotoBytes} bytes`);
  }
  if (code === 'LIMIT_FILE_COUNT') {
    return createRuleError('photos', 'too_many_photos', `A report takes at most ${maxPhotoCount} photos`);
  }
  return new ProblemError(400, 'malformed_request', 'The body is not valid multipart/form-data', { cause: error });
}

/** Buffers the files of a multipart body, and stops at the first limit that is exceeded. */
export const parsePhotoUpload: RequestHandler = (request, response, next) => {
  void parseMultipart(request, response, (error: unknown) => next(error ? convertUploadError(error) : undefined));
};

export function getUploadedFiles(request: Request): Buffer[] {
  return Array.isArray(request.files) ? request.files.map((file) => file.buffer) : [];
}
