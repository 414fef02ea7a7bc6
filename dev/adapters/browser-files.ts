import type { FileAdapter } from '@/shared/platform/platform';

const CACHE_NAME = 'preview-files';

export async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** Keeps files in the Cache API, which survives a reload. `getFileUri` is synchronous, so URLs are made up front. */
export async function createBrowserFiles(): Promise<FileAdapter> {
  const cache = await caches.open(CACHE_NAME);
  const objectUrls = new Map<string, string>();

  for (const request of await cache.keys()) {
    const blob = await (await cache.match(request))?.blob();
    if (blob) objectUrls.set(new URL(request.url).pathname.slice(1), URL.createObjectURL(blob));
  }

  return {
    async saveFile(sourceUri, fileName) {
      const blob = await fetchBlob(sourceUri);
      await cache.put(`/${fileName}`, new Response(blob));
      objectUrls.set(fileName, URL.createObjectURL(blob));
    },
    getFileUri: (fileName) => objectUrls.get(fileName) ?? '',
    async deleteFile(fileName) {
      objectUrls.delete(fileName);
      await cache.delete(`/${fileName}`);
    },
    async appendFilePart(formData, fieldName, fileName, mimeType) {
      const response = await cache.match(`/${fileName}`);
      if (!response) throw new Error(`File "${fileName}" does not exist`);
      formData.append(fieldName, new Blob([await response.blob()], { type: mimeType }), fileName);
    },
  };
}
