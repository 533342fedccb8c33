import { File } from 'expo-file-system';
import { uploadFile } from '../uploadFile.js';

const mockUpload = jest.fn();
jest.mock('expo-file-system', () => ({
  File: jest.fn(() => ({ upload: mockUpload })),
  UploadType: { BINARY_CONTENT: 0, MULTIPART: 1 },
}));

const request = {
  url: 'https://api.example.test/photos?id=1',
  fileUri: 'file:///documents/1.jpg',
  headers: { 'Content-Type': 'image/jpeg' },
  onProgress: () => {},
  signal: new AbortController().signal,
};

it('posts the raw bytes of the file in a foreground session', async () => {
  mockUpload.mockResolvedValue({ status: 200, body: '{}', headers: {} });

  await uploadFile(request);

  expect(File).toHaveBeenLastCalledWith(request.fileUri);
  expect(mockUpload).toHaveBeenLastCalledWith(request.url, {
    httpMethod: 'POST',
    uploadType: 0,
    sessionType: 'foreground',
    headers: request.headers,
    onProgress: request.onProgress,
    signal: request.signal,
  });
});

it('resolves to the status and body of a refusal', async () => {
  mockUpload.mockResolvedValue({ status: 413, body: '{"error":{}}', headers: {} });

  await expect(uploadFile(request)).resolves.toEqual({ status: 413, body: '{"error":{}}' });
});
