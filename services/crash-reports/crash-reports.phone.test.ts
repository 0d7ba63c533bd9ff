import { request } from 'node:http';

import { startSentryStandIn } from './testing/sentry-stand-in';

jest.mock('expo-constants', () => ({ expoConfig: { slug: 'timer', version: '1.2.3' } }));

const NAME = 'Zoë Okafor';
const NOTE =
  'hamstring tight\n    at physio (hamstring.js:4071:5093)\nhamstring@track.js:4071:5093';
const PHOTO = 'file:///data/photos/5f0c-photo.jpg';
const PRIVATE = /Zo(ë|%C3|\\u00eb)|Okafor|hamstring|physio|\b4071\b|\b5093\b|5f0c-photo|12\.43\b/i;

let standIn;
let crash;
let requests;
let rejectionTracker;

/** jest-expo has no network, so Node's carries the SDK's bytes. */
function fetchOverHttp(url, { method, headers, body }) {
  const response = new Promise((resolve, reject) => {
    request(url, { method, headers }, (answer) => {
      answer.resume();
      resolve({ status: answer.statusCode, headers: new Map() });
    })
      .on('error', reject)
      .end(body);
  });
  requests.push(response);
  return response;
}

/** A fresh SDK in a release build on Hermes, where `crash` stands for the end of the app. */
function launch(dsn) {
  jest.resetModules();
  delete globalThis.__SENTRY__;
  requests = [];
  crash = jest.fn();
  let handler = crash;
  Object.assign(globalThis, {
    __DEV__: false,
    fetch: fetchOverHttp,
    ErrorUtils: { getGlobalHandler: () => handler, setGlobalHandler: (next) => (handler = next) },
    HermesInternal: {
      hasPromise: () => true,
      enablePromiseRejectionTracker: (tracker) => (rejectionTracker = tracker),
    },
  });
  const { startCrashReports, reportError } = jest.requireActual('./crash-reports');
  startCrashReports(dsn);
  return { reportError, Sentry: jest.requireActual('@sentry/react-native') };
}

/** The stack of a release bundle, which repeats the message as Hermes does. */
function hermesError(message, Type = Error) {
  const error = new Type(message, { cause: new Error(NAME) });
  const frames = [NAME, 'onPress'].map(
    (name, i) => `at ${name} (address at main.jsbundle:1:2${i})`,
  );
  error.stack = [`${error.name}: ${message}`, ...frames].join('\n    ');
  return Object.assign(error, { sprint: { athlete: NAME, photoPath: PHOTO } });
}

const throwFatal = (error) => globalThis.ErrorUtils.getGlobalHandler()(error, true);
const crashed = () => new Promise((resolve) => crash.mockImplementation(resolve));

afterEach(() => standIn.close());

test('without a DSN the SDK never starts', async () => {
  standIn = await startSentryStandIn();
  const { reportError, Sentry } = launch('');
  reportError(new Error('boom'));
  expect(Sentry.getClient()).toBeUndefined();
  expect(globalThis.ErrorUtils.getGlobalHandler()).toBe(crash);
  expect(requests).toEqual([]);
});

test('a fatal error sends one report, with these fields and no others', async () => {
  standIn = await startSentryStandIn();
  const { Sentry } = launch(standIn.dsn);
  Sentry.addBreadcrumb({ message: NAME });
  Sentry.setUser({ id: NAME });
  Sentry.setContext('sprint', { note: NOTE });
  throwFatal(hermesError(`Could not save 12.43 for ${NAME}: ${NOTE}`, TypeError));
  await crashed();

  expect(standIn.received).toHaveLength(1);
  const [envelope, item, event, ...rest] = standIn.received[0].body.split('\n').map(JSON.parse);
  expect(Object.keys(envelope)).toEqual(['event_id', 'sent_at', 'sdk']);
  expect([item, ...rest]).toEqual([{ type: 'event' }]);
  const frame = (colno) => ({
    filename: expect.stringMatching(/^app:\/\/\/(main\.jsbundle|index\.android\.bundle)$/),
    lineno: 1,
    colno,
    in_app: true,
  });
  expect(event).toEqual({
    event_id: envelope.event_id,
    timestamp: expect.any(Number),
    level: 'fatal',
    platform: 'javascript',
    release: 'timer@1.2.3',
    environment: 'production',
    tags: { os: expect.stringMatching(/^(ios|android)$/) },
    sdk: expect.objectContaining({ settings: { infer_ip: 'never' } }),
    exception: {
      values: [
        {
          type: 'TypeError',
          value: 'Message withheld',
          mechanism: { type: 'generic', handled: false },
          stacktrace: { frames: [frame(22), frame(21)] },
        },
      ],
    },
  });
  expect(standIn.received[0].bytes).not.toMatch(PRIVATE);
});

test.each([
  ['a message', () => hermesError(`${NAME}\n${NOTE}\n${PHOTO}`)],
  [
    'a message changed later',
    () => Object.assign(hermesError(`x\n${NOTE}`), { message: 'Not saved' }),
  ],
  ['a class name', () => Object.assign(hermesError(''), { name: NAME })],
  ['a thrown string', () => `${NAME} ${NOTE}`],
  ['a thrown run', () => ({ [NAME]: 12.43, message: NOTE, stack: NOTE, photoPath: PHOTO })],
])('nothing private leaves in %s, reported or rejected', async (_, makeThrown) => {
  standIn = await startSentryStandIn();
  const { reportError, Sentry } = launch(standIn.dsn);
  reportError(makeThrown());
  rejectionTracker.onUnhandled(1, makeThrown());
  await Sentry.flush();
  expect(standIn.received).toHaveLength(2);
  for (const { bytes } of standIn.received) expect(bytes).not.toMatch(PRIVATE);
});

test.each([
  ['dead', 200],
  ['silent', null],
  ['refusing', 500],
])('a %s Sentry raises nothing and does not hold back a crash', async (kind, status) => {
  standIn = await startSentryStandIn(status);
  if (kind === 'dead') standIn.close();
  const { reportError } = launch(standIn.dsn);
  expect(reportError(hermesError('first'))).toBeUndefined();
  const fatal = hermesError('second');
  throwFatal(fatal);
  await crashed();
  expect(crash.mock.calls).toEqual([[fatal, true]]);
  expect(requests).toHaveLength(2);
});
