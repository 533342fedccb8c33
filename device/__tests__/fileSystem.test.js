import { Directory, File, Paths } from 'expo-file-system';
import { fileSystem } from '../fileSystem.js';

jest.mock('expo-file-system', () => ({
  Directory: jest.fn(),
  File: jest.fn(),
  FileMode: { WriteOnly: 'w' },
  Paths: { document: { uri: 'file:///documents/' }, cache: { uri: 'file:///cache/' }, info: jest.fn() },
}));

const BYTES = new Uint8Array([1, 2]);
let calls;

function mockEntry(type, uri) {
  const recordCall = (name) => () => calls.push(`${type}(${uri}).${name}`);

  return {
    create: recordCall('create'),
    delete: recordCall('delete'),
    move: recordCall('move'),
    write: recordCall('write'),
    open: (mode) => ({ writeBytes: recordCall(`open(${mode}).writeBytes`), close: recordCall(`open(${mode}).close`) }),
    parentDirectory: { create: recordCall('parentDirectory.create') },
  };
}

function mockExistingDirectories(uris) {
  Paths.info.mockImplementation((uri) => ({ exists: uris.includes(uri), isDirectory: uris.includes(uri) }));
}

beforeEach(() => {
  calls = [];
  File.mockImplementation((uri) => mockEntry('File', uri));
  Directory.mockImplementation((uri) => mockEntry('Directory', uri));
});

it('creates a file before writing it', async () => {
  await fileSystem.writeBytes('a', BYTES);

  expect(calls).toEqual(['File(a).create', 'File(a).write']);
});

it('streams to a file through one handle', async () => {
  const writer = await fileSystem.openWriter('a');
  await writer.write(BYTES);
  await writer.close();

  expect(calls).toEqual(['File(a).create', 'File(a).open(w).writeBytes', 'File(a).open(w).close']);
});

it('replaces the destination of a moved directory', async () => {
  mockExistingDirectories(['a', 'b']);

  await fileSystem.move('a', 'b');

  expect(calls).toEqual(['Directory(b).delete', 'Directory(b).parentDirectory.create', 'Directory(a).move']);
});

it('keeps the destination when the source of a move is missing', async () => {
  mockExistingDirectories(['b']);

  await expect(fileSystem.move('a', 'b')).rejects.toThrow('sourceUri does not exist');

  expect(calls).toEqual([]);
});

it('does not call delete, which would throw, on a missing entry', async () => {
  mockExistingDirectories([]);

  await fileSystem.remove('a');

  expect(calls).toEqual([]);
});
