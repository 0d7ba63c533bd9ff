import fs from 'node:fs';
import path from 'node:path';

import { Language, Parser } from 'web-tree-sitter';

const GRAMMARS = { '.swift': 'swift', '.kt': 'kotlin' };

const sources = fs
  .readdirSync(__dirname, { recursive: true })
  .filter((file) => path.extname(file) in GRAMMARS && !file.includes('/build/'));

const read = (file) => fs.readFileSync(path.join(__dirname, file), 'utf8');

const source = (name) => read(sources.find((file) => file.endsWith(name)));

async function syntaxErrors(extension, text) {
  const grammar = require.resolve(`tree-sitter-wasms/out/tree-sitter-${GRAMMARS[extension]}.wasm`);
  const parser = new Parser().setLanguage(await Language.load(fs.readFileSync(grammar)));
  const faults = (node) =>
    node.isError || node.isMissing
      ? [`line ${node.startPosition.row + 1}: ${node.text.slice(0, 80)}`]
      : node.children.flatMap(faults);
  return faults(parser.parse(text).rootNode);
}

beforeAll(() => Parser.init());

it.each(sources)('%s has no syntax error', async (file) => {
  expect(await syntaxErrors(path.extname(file), read(file))).toEqual([]);
});

it.each([
  ['.swift', 'func broken( { let = }'],
  ['.kt', 'fun broken( { val = }'],
])('a syntax error in %s would be found', async (extension, text) => {
  expect(await syntaxErrors(extension, text)).not.toEqual([]);
});

it.each([
  ['iOS', 'SprintCaptureModule.swift', 'Android'],
  ['Android', 'SprintCaptureModule.kt', 'iOS'],
])('the capture module on %s defines what TypeScript declares', (_platform, name, other) => {
  const declared = read('sprint-capture/index.ts').replace(
    new RegExp(`/\\*\\* ${other} only.*\\n.*`, 'g'),
    '',
  );
  const native = source(name);
  const functions = [...native.matchAll(/(Async)?Function(?:<\w+>)?\("(\w+)"\)/g)].map(
    ([, async, fn]) => [fn, !!async],
  );
  const events = native
    .match(/Events\((.*)\)/)[1]
    .match(/\w+/g)
    .map((event) => [event, false]);
  const members = [...declared.matchAll(/^ {2}(\w+)\(.*\): (Promise)?/gm)].map(([, fn, async]) => [
    fn,
    !!async,
  ]);
  expect(Object.fromEntries([...functions, ...events])).toEqual(Object.fromEntries(members));
});

// No compiler for either phone runs in the tests, so these read the source.
describe('the audio', () => {
  it("puts Android's tones, voice and volume keys on one stream", () => {
    const [, stream] = source('Speaker.kt').match(/SPEAKER_ATTRIBUTES.*USAGE_(\w+)/);
    expect(source('Speaker.kt')).toContain('AudioTrack(SPEAKER_ATTRIBUTES');
    expect(source('Announcer.kt')).toContain('setAudioAttributes(SPEAKER_ATTRIBUTES)');
    expect(source('SprintCaptureModule.kt')).toMatch(
      new RegExp(`OnActivityEntersForeground.*volumeControlStream = AudioManager.STREAM_${stream}`),
    );
  });

  it('fails an Android tone only if the playback head never moved', () => {
    expect(source('Speaker.kt').match(/\b(throw|error|check|require)\w*[ (]\w+/g)).toEqual([
      'checkNotNull(headNs',
    ]);
    expect(source('Speaker.kt')).toMatch(/played = track.playbackHeadPosition[^]*headNs = /);
  });

  it("looks at the iPhone microphone's own format before it taps it", () => {
    expect(source('SprintAudio.swift')).toMatch(
      /hardware = engine.inputNode.inputFormat[^]*guard hardware.sampleRate > 0[^]*installTap/,
    );
  });
});
