import sharp from 'sharp';
import { beforeEach, expect, test } from 'vitest';
import { DOMAIN_RULES } from '../../../src/domain-rules.js';
import { signIn, type Traveller } from '../../support/accounts.js';
import { buildReportRequest, createImage, uploadPhotos } from '../../support/reports.js';
import { setUpTestServer } from '../../support/server.js';

const server = setUpTestServer();
const photo = await createImage().jpeg().toBuffer();
let traveller: Traveller;
let reportId: string;

beforeEach(async () => {
  traveller = await signIn(server);
  reportId = (await traveller.post('/reports', buildReportRequest(server))).body.id;
});

async function upload(...photos: Buffer[]) {
  return (await uploadPhotos(traveller, reportId, photos)).body;
}

async function readStoredMetadata(image: Buffer, query = {}) {
  const { photoUrls } = await upload(image);
  return sharp((await traveller.get(photoUrls[0]).query(query).expect('Content-Type', 'image/jpeg')).body).metadata();
}

function padPhoto(byteCount: number) {
  return Buffer.concat([photo], byteCount);
}

test('a 400x200 JPEG with orientation 6 and GPS tags is stored as 200x400 with no metadata', async () => {
  const taggedPhoto = await createImage(400, 200)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 35/1 0/1' } })
    .jpeg()
    .toBuffer();

  const { width, height, exif, xmp, icc, orientation } = await readStoredMetadata(taggedPhoto);

  expect({ width, height, exif, xmp, icc, orientation }).toEqual({ width: 200, height: 400 });
});

test('a large photo is stored with a long edge of 2048 pixels', async () => {
  expect(await readStoredMetadata(await createImage(4096, 1024).jpeg().toBuffer())).toMatchObject({
    width: 2048,
    height: 512,
  });
});

test('a thumbnail is available for lists', async () => {
  expect(await readStoredMetadata(await createImage(800, 400).jpeg().toBuffer(), { size: 'thumbnail' })).toMatchObject({
    width: 384,
  });
});

test.each(['png', 'webp'] as const)('a %s file is stored as JPEG', async (format) => {
  expect(await readStoredMetadata(await createImage().toFormat(format).toBuffer())).toMatchObject({ format: 'jpeg' });
});

test.each([
  { name: 'text', content: Buffer.from('not a photo') },
  { name: 'an empty file', content: Buffer.alloc(0) },
  { name: 'SVG', content: Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>') },
  { name: 'a truncated JPEG', content: photo.subarray(0, photo.length - 20) },
])('$name named photo.jpg is refused', async ({ content }) => {
  expect(await upload(content)).toMatchObject({ status: 422, code: 'invalid_photo' });
});

test('a small file with too many pixels is refused', async () => {
  const hugeImage = await createImage(8000, 6400).jpeg({ quality: 1, optimiseCoding: false }).toBuffer();

  expect(await upload(hugeImage)).toMatchObject({ status: 422, code: 'invalid_photo' });
});

test('a photo of exactly 5 MB is accepted', async () => {
  expect((await upload(padPhoto(DOMAIN_RULES.report.maxPhotoBytes))).photoUrls).toHaveLength(1);
});

test('a photo one byte over 5 MB is refused', async () => {
  expect(await upload(padPhoto(DOMAIN_RULES.report.maxPhotoBytes + 1))).toMatchObject({
    status: 422,
    code: 'photo_too_large',
  });
});

test('three photos are accepted', async () => {
  expect((await upload(photo, photo, photo)).photoUrls).toHaveLength(3);
});

test('four photos are refused', async () => {
  expect(await upload(photo, photo, photo, photo)).toMatchObject({ status: 422, code: 'too_many_photos' });
});

test('no photo is refused', async () => {
  expect(await upload()).toMatchObject({ status: 422, code: 'photo_required' });
});

test('a multipart body that ends early is a 400', async () => {
  await traveller
    .post(`/reports/${reportId}/photos`)
    .type('multipart/form-data; boundary=x')
    .send('--x\r\nContent-')
    .expect(400);
});

test('one bad file stores none of the photos', async () => {
  await upload(photo, Buffer.from('not a photo'));

  expect((await traveller.get('/reports')).body.reports).toMatchObject([{ pendingUpload: true, photoUrls: [] }]);
});

test('repeated and concurrent uploads store the photos once', async () => {
  const responses = [...(await Promise.all([upload(photo), upload(photo)])), await upload(photo)];

  const [report] = (await traveller.get('/reports')).body.reports;
  expect(report).toMatchObject({ photoUrls: [expect.any(String)], history: [{ status: 'submitted' }] });
  expect(responses).toEqual(Array(3).fill({ photoUrls: report.photoUrls }));
});
