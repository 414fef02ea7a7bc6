import { nativeFiles } from '@/shared/platform/native/native-files';

const mockDocuments = new Set<string>();

jest.mock('expo-file-system', () => ({
  Paths: { document: 'file:///documents' },
  File: jest.fn((...parts: string[]) => {
    const uri = parts.join('/');
    return {
      uri,
      exists: mockDocuments.has(uri),
      copy: async (destination: { uri: string }) => mockDocuments.add(destination.uri),
      delete() {
        if (!mockDocuments.delete(uri)) throw new Error(`${uri} does not exist`);
      },
    };
  }),
}));

beforeEach(() => mockDocuments.clear());

test('saves into the document directory', async () => {
  await nativeFiles.saveFile('file:///cache/out.jpg', 'photo.jpg');

  expect(mockDocuments).toContain('file:///documents/photo.jpg');
});

test('deletes an absent file without an error', async () => {
  await expect(nativeFiles.deleteFile('absent.jpg')).resolves.toBeUndefined();
});

test("appends a file part in React Native's format", async () => {
  mockDocuments.add('file:///documents/photo.jpg');
  const formData = new FormData();
  const append = jest.spyOn(formData, 'append').mockImplementation();

  await nativeFiles.appendFilePart(formData, 'photos', 'photo.jpg', 'image/jpeg');

  expect(append).toHaveBeenCalledWith('photos', {
    uri: 'file:///documents/photo.jpg',
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});

test('refuses a file part for an absent file', async () => {
  await expect(nativeFiles.appendFilePart(new FormData(), 'photos', 'absent.jpg', 'image/jpeg')).rejects.toThrow(
    'absent.jpg',
  );
});
