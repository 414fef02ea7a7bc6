import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { Request, Response } from 'express';

/** A JSON body that clients revalidate by ETag. Keep an instance to serialise, hash and compress it only once. */
export class EncodedJson<Value> {
  private readonly json: Buffer;
  private readonly etag: string;
  private compressedJson: Promise<Buffer> | undefined;
  /** Ties the body to its route's response schema at compile time. */
  declare readonly valueType: Value;

  constructor(value: Value) {
    this.json = Buffer.from(JSON.stringify(value));
    this.etag = `W/"${createHash('sha1').update(this.json).digest('base64url')}"`;
  }

  async send(request: Request, response: Response): Promise<void> {
    response.type('json').vary('Accept-Encoding').set({ ETag: this.etag, 'Cache-Control': 'no-cache' });
    if (request.fresh || !request.acceptsEncodings('gzip')) {
      response.send(this.json);
      return;
    }
    this.compressedJson ??= promisify(gzip)(this.json);
    response.set('Content-Encoding', 'gzip').send(await this.compressedJson);
  }
}

export class BinaryBody {
  constructor(
    readonly mediaType: string,
    readonly content: Buffer,
  ) {}
}
