import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { discardSharedCsv, shareCsv } from './share-csv';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('the share sheet gets a named CSV file, which lasts until it is replaced or discarded', async () => {
  await shareCsv('sprints-2027-01-05.csv', 'old');
  await shareCsv('sprints-2027-01-06.csv', 'Zoë');
  const [[oldUri], [uri, options]] = shareAsync.mock.calls;

  expect(uri).toMatch(/^file:.*\/sprints-2027-01-06\.csv$/);
  expect(options.mimeType).toBe('text/csv');
  expect(await new File(uri).text()).toBe('Zoë');
  expect(new File(oldUri).exists).toBe(false);

  discardSharedCsv();
  expect(new File(uri).exists).toBe(false);
});
