import { storedPhotos } from './testing/memory-backend';
import { describeStore } from './testing/store-contract';

jest.mock('./backend', () => jest.requireActual('./testing/memory-backend'));

describeStore({ makePhoto: (text) => text, readPhoto: (name) => storedPhotos.get(name) });
