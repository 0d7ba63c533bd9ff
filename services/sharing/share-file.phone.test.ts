import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { discardSharedFile, shareFile } from './share-file';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const shareCsv = (name, text) =>
  shareFile({ name, type: 'csv', write: async (append) => append(new TextEncoder().encode(text)) });

test('the share sheet gets a named CSV file, which lasts until it is replaced or discarded', async () => {
  await shareCsv('sprints-2027-01-05.csv', 'old');
  await shareCsv('sprints-2027-01-06.csv', 'Zoë');
  const [[oldUri], [uri, options]] = shareAsync.mock.calls;

  expect(uri).toMatch(/^file:.*\/sprints-2027-01-06\.csv$/);
  expect(options.mimeType).toBe('text/csv');
  expect(await new File(uri).text()).toBe('Zoë');
  expect(new File(oldUri).exists).toBe(false);

  discardSharedFile();
  expect(new File(uri).exists).toBe(false);
});

test('a file that fails part of the way is neither shared nor left behind', async () => {
  shareAsync.mockClear();
  const write = () => Promise.reject(new Error('No space left on device'));
  await expect(shareFile({ name: 'move.zip', type: 'zip', write })).rejects.toThrow('No space');
  expect(shareAsync).not.toHaveBeenCalled();
  expect(new Directory(Paths.cache, 'exports').exists).toBe(false);
});
