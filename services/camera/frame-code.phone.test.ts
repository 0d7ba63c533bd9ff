import vm from 'node:vm';

import { parseSync, traverse } from '@babel/core';

import { REQUEST } from '@/testing/phone/mount-feed';

import { createFrameLink } from './frame-link';

// Running frames through the worklets cannot reach every branch, so these read all of their code.

const worklets = new Map();
const captured = [];

function collect(worklet) {
  if (worklets.has(worklet.__workletHash)) return;
  worklets.set(worklet.__workletHash, worklet.__initData.code);
  for (const [name, value] of Object.entries(worklet.__closure)) {
    if (value?.__workletHash) collect(value);
    else captured.push({ name, value });
  }
}

collect(createFrameLink(REQUEST).onFrame);

function visit(visitor) {
  for (const code of worklets.values()) {
    traverse(parseSync(`(${code})`, { configFile: false }), visitor);
  }
}

it('reaches the engine', () => {
  expect([...worklets.values()].join()).toContain('function processFrame');
});

it('captures nothing before it is defined, and calls nothing that stays on the app thread', () => {
  const unusable = captured.filter(
    ({ value }) => value === undefined || typeof value === 'function',
  );
  expect(unusable.map(({ name }) => name).sort()).toEqual(['receive', 'scheduleOnRN']);
});

it('names nothing that a bare runtime lacks', () => {
  const names = new Set();
  visit({ Program: ({ scope }) => Object.keys(scope.globals).forEach((name) => names.add(name)) });
  const bare = vm.createContext();
  expect([...names].filter((name) => !vm.runInContext(`'${name}' in globalThis`, bare))).toEqual(
    [],
  );
});
