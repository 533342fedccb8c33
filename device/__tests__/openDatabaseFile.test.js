import { openDatabaseAsync } from 'expo-sqlite';
import { openDatabaseFile } from '../openDatabaseFile.js';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

it('opens the file in its own directory, on its own connection', async () => {
  await openDatabaseFile('file:///cache/DocumentPicker/site.mbtiles');

  expect(openDatabaseAsync).toHaveBeenCalledWith(
    'site.mbtiles',
    { useNewConnection: true },
    'file:///cache/DocumentPicker',
  );
});
