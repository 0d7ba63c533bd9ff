let uri: string | null = null;

export function discardSharedCsv() {
  if (uri) URL.revokeObjectURL(uri);
  uri = null;
}

export async function shareCsv(name: string, text: string) {
  discardSharedCsv();
  uri = URL.createObjectURL(new Blob([text], { type: 'text/csv;charset=utf-8' }));
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}
