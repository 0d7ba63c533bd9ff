import { File, Paths } from 'expo-file-system';

import { backend } from './backend';
import { describeStore } from './testing/store-contract';

function makePhoto(text) {
  const file = new File(Paths.cache, `${text}.jpg`);
  file.write(text);
  return file.uri;
}

describeStore({
  makePhoto,
  readPhoto: async (name) => new File((await backend.photos.open(name)).uri).text(),
});

test('photos are copied into the documents folder', async () => {
  const temporary = makePhoto('kept');
  await backend.photos.add('a.jpg', temporary);
  expect((await backend.photos.open('a.jpg')).uri).toBe(`${Paths.document.uri}photos/a.jpg`);
  expect(new File(temporary).exists).toBe(true);
  expect(await backend.photos.open('missing.jpg')).toBeNull();
});
