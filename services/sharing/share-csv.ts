import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const folder = () => new Directory(Paths.cache, 'exports');

/** The receiving app may read the file after the sheet has closed, so it is removed later. */
export function discardSharedCsv() {
  if (folder().exists) folder().delete();
}

export async function shareCsv(name: string, text: string) {
  discardSharedCsv();
  folder().create();
  const file = new File(folder(), name);
  file.write(text);
  await shareAsync(file.uri, {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
    dialogTitle: name,
  });
}
