let workers, adapter;

class FakeWorker {
  clips = [];
  terminate = jest.fn();
  constructor() {
    workers.push(this);
  }
  postMessage(clip) {
    this.clips.push(clip);
  }
  async answer(data) {
    await jest.advanceTimersByTimeAsync(0);
    this.onmessage({ data });
    await jest.advanceTimersByTimeAsync(0);
  }
}

async function loaded() {
  const check = adapter.checkRecogniser();
  await workers.at(-1).answer({ score: 0 });
  expect(await check).toBeNull();
  return workers.at(-1);
}

beforeEach(() => {
  jest.useFakeTimers();
  workers = [];
  globalThis.Worker = FakeWorker;
  jest.isolateModules(() => (adapter = jest.requireActual('./recogniser.web')));
});

it('sends one lasting worker one clip at a time', async () => {
  const worker = await loaded();
  const answers = [1, 2].map((length) =>
    adapter.recognisers[0].recognise(new Float32Array(length)),
  );
  await jest.advanceTimersByTimeAsync(0);
  expect(worker.clips.at(-1)).toHaveLength(1);
  await worker.answer({ score: 1 });
  await worker.answer({ score: 0 });
  expect(await Promise.all(answers)).toEqual([{ score: 1 }, { score: 0 }]);
  expect(workers).toHaveLength(1);
});

it('reports a model that cannot load, and tries again when asked', async () => {
  const check = adapter.checkRecogniser();
  await workers[0].answer({ error: 'HTTP 404' });
  expect(await check).toBe('recogniser-failed');
  const again = adapter.checkRecogniser();
  await workers[1].answer({ score: 0 });
  expect(await again).toBeNull();
});

it('replaces a worker that never answers', async () => {
  const stuck = await loaded();
  const outcome = adapter.recognisers[0]
    .recognise(new Float32Array(1))
    .catch((error) => error.message);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await outcome).toMatch('did not answer in time');
  expect(stuck.terminate).toHaveBeenCalled();
  expect(await loaded()).not.toBe(stuck);
});
