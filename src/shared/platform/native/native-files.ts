import { File, Paths } from 'expo-file-system';

import type { FileAdapter } from '../platform';

declare global {
  // React Native's FormData reads a file part from its URI.
  interface FormData {
    append(name: string, value: { uri: string; name: string; type: string }): void;
  }
}

function getDocumentFile(fileName: string): File {
  return new File(Paths.document, fileName);
}

export const nativeFiles: FileAdapter = {
  async saveFile(sourceUri, fileName) {
    await new File(sourceUri).copy(getDocumentFile(fileName), { overwrite: true });
  },

  getFileUri: (fileName) => getDocumentFile(fileName).uri,

  async deleteFile(fileName) {
    const file = getDocumentFile(fileName);
    if (file.exists) file.delete();
  },

  async appendFilePart(formData, fieldName, fileName, mimeType) {
    const file = getDocumentFile(fileName);
    // Otherwise the upload would fail as a network error, and be retried for ever.
    if (!file.exists) throw new Error(`File "${fileName}" does not exist`);
    formData.append(fieldName, { uri: file.uri, name: fileName, type: mimeType });
  },
};
