import { FORMAT_VERSION } from '@/services/storage/format';
import {
  backend,
  eraseStorage,
  storedPhotos,
  storedTexts,
} from '@/services/storage/testing/memory-backend';
import { makeRun } from '@/services/storage/testing/runs';
import { DEFAULT_SETTINGS } from '@/types/settings';

const mockBackend = { backend };
jest.mock('@/services/storage/backend', () => mockBackend);

const settle = () => backend.inTurn(async () => {});
const failOnce = (target, method, error) => jest.spyOn(target, method).mockRejectedValueOnce(error);
const FULL = new Error('database or disk is full (code 13 SQLITE_FULL)');

/** Starts the app afresh on what is stored. */
async function launch() {
  await settle();
  jest.resetModules();
  const names = [
    'load-stored-data',
    'notice-store',
    'settings-store',
    'sprints-store',
    'usage-store',
  ];
  const app = Object.assign({}, ...names.map((name) => jest.requireActual(`./${name}`)));
  await app.loadStoredData();
  await settle();
  const stores = [app.useNoticeStore, app.useSettingsStore, app.useSprintsStore, app.useUsageStore];
  return { ...app, state: () => Object.assign({}, ...stores.map((store) => store.getState())) };
}

beforeEach(eraseStorage);
afterEach(() => jest.restoreAllMocks());

test('a fresh install has the defaults and nothing to report', async () => {
  expect((await launch()).state()).toEqual({
    settings: DEFAULT_SETTINGS,
    usage: { sprintsUsed: 0, tutorialDone: false },
    sprints: [],
    faults: [],
    notice: null,
  });
});

test.each(Array.from({ length: FORMAT_VERSION }, (_, index) => index + 1))(
  'data stored in format %i opens',
  async (version) => {
    const fixture = jest.requireActual(
      `@/services/storage/testing/fixtures/version-${version}.json`,
    );
    Object.entries(fixture).forEach(([key, text]) => storedTexts.set(key, text));
    storedPhotos.set('first.1.jpg', 'photo');

    expect((await launch()).state()).toMatchObject({
      notice: null,
      usage: { sprintsUsed: 3, tutorialDone: true },
      settings: { beep: false, lastAthlete: 'Zoë', countdownS: 60, startMetres: { 200: 137 } },
      sprints: [
        { id: 'stopped', finishMethod: 'manual', caller: null, travelMs: -292 },
        { id: 'first', timeMs: 12_405, athlete: 'Zoë', note: 'Tailwind 💨', isPbAtSave: true },
      ],
    });
    expect(storedPhotos.size).toBe(1);
  },
);

test('a double tap saves and counts once', async () => {
  const app = await launch();
  const run = makeRun({ athlete: ' me ' });
  await Promise.all([app.saveSprint(run, 'photo'), app.saveSprint(run, 'photo')]);
  const saved = { sprints: [{ athlete: null, isPbAtSave: true }], usage: { sprintsUsed: 1 } };
  expect(app.state()).toMatchObject(saved);
  expect(storedPhotos.size).toBe(1);
  expect((await launch()).state()).toMatchObject(saved);
});

test('a correction works out the PB again', async () => {
  const app = await launch();
  const [first, second] = [makeRun(), makeRun({ timeMs: 12_630 })];
  await Promise.all([app.saveSprint(first, null), app.saveSprint(second, null)]);
  expect(app.state().sprints.map((run) => run.isPbAtSave)).toEqual([false, true]);
  await app.saveSprint({ ...second, athlete: 'Sam' }, null);
  expect(app.state().sprints.map((run) => run.isPbAtSave)).toEqual([true, true]);
});

test('a failed save gives the reason and counts nothing, and its retry succeeds', async () => {
  const app = await launch();
  const run = makeRun();
  failOnce(backend.keyValues, 'setItem', FULL);
  await expect(app.saveSprint(run, 'photo')).rejects.toThrow('The storage is full.');
  expect(app.state()).toMatchObject({ sprints: [], usage: { sprintsUsed: 0 } });
  await app.saveSprint(run, 'photo');
  expect(app.state()).toMatchObject({ sprints: [{ id: run.id }], usage: { sprintsUsed: 1 } });
});

test('the time is saved when only the photo fails', async () => {
  const app = await launch();
  failOnce(backend.photos, 'add', FULL);
  await app.saveSprint(makeRun(), 'photo');
  expect(app.state().notice.message).toMatch(/saved, but not its photo/);
  expect((await launch()).state().sprints).toMatchObject([{ timeMs: 12_400, photoPath: null }]);
});

test('a setting changes at once, and a failed write is reported', async () => {
  const app = await launch();
  failOnce(backend.keyValues, 'setItem', FULL);
  app.changeSettings({ beep: false });
  expect(app.state().settings.beep).toBe(false);
  await new Promise(setImmediate);
  expect(app.state().notice.message).toMatch(/not saved. The storage is full/);
});

test('two tabs keep the settings that each changed', async () => {
  const [one, other] = [await launch(), await launch()];
  one.changeSettings({ beep: false });
  other.changeSettings({ sensitivity: 'low' });
  expect((await launch()).state().settings).toMatchObject({ beep: false, sensitivity: 'low' });
});

test('unreadable settings and usage stay as they are while the app carries on', async () => {
  await (await launch()).saveSprint(makeRun(), null);
  storedTexts.set('settings', '{"version":999}').set('usage', '{');
  const app = await launch();
  expect(app.state().notice.message).toMatch(/newer version/);
  app.changeSettings({ beep: false });
  app.finishTutorial();

  expect((await launch()).state()).toMatchObject({
    settings: { beep: false },
    usage: { sprintsUsed: 1, tutorialDone: true },
  });
  expect([storedTexts.get('settings'), storedTexts.get('usage')]).toEqual(['{"version":999}', '{']);
});

test('a storage that cannot be read is reported, and no photo is taken for stray', async () => {
  await (await launch()).saveSprint(makeRun(), 'photo');
  jest.spyOn(backend.keyValues, 'multiGet').mockRejectedValue(new Error('Database is locked'));
  expect((await launch()).state().notice.message).toMatch(/not be loaded. Database is locked./);
  expect(storedPhotos.size).toBe(1);
});

test('deleting all data forgets the name, and keeps the quota and the other settings', async () => {
  const app = await launch();
  app.changeSettings({ lastAthlete: 'Sam', beep: false });
  await app.saveSprint(makeRun({ athlete: 'Sam' }), 'photo');
  await app.deleteAllData();
  expect(app.state()).toMatchObject({ sprints: [], settings: { lastAthlete: null, beep: false } });
  expect([...storedTexts.values()].join()).not.toContain('Sam');
  expect((await launch()).state().usage.sprintsUsed).toBe(1);
});
