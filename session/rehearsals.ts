import { NS_PER_S } from '@/constants/time';
import { gradeShoutTest, type HeardShout } from '@/timing/voice/shout-test';
import type { Crossing } from '@/types/camera';
import { leastBy } from '@/utils/statistics';

import type { CameraPower } from './camera-power';
import type { Core } from './core';
import { PHOTO_BYTES } from './rep-pictures';
import type { LineTest } from './state';

/** Long enough to walk to a 200 m start and back. */
const SHOUT_TEST_NS = 600 * NS_PER_S;

/** The line test and the shout test, which store no rep and use no free sprint. */
export function createRehearsals(core: Core, camera: CameraPower) {
  const { ports, get, set, now } = core;
  let shouts: HeardShout[] = [];
  let shoutTestEndsNs = Infinity;

  function setLineTest(lineTest: LineTest | null) {
    const old = get().lineTest;
    if (old?.phase === 'crossed' && old.photoUri) ports.pictures.releasePhoto(old.photoUri);
    set({ lineTest });
  }

  async function see(crossings: Crossing[]) {
    if (crossings.length === 0) return;
    const { direction, size, photo } = leastBy(crossings, (crossing) => -crossing.size);
    const crossed = { phase: 'crossed', direction, photoUri: null } as const;
    set({ lineTest: crossed, lane: { direction, size } });
    const photoUri = await ports.pictures.encodePhoto(photo, PHOTO_BYTES).catch(() => null);
    if (get().lineTest === crossed) set({ lineTest: { ...crossed, photoUri } });
    else if (photoUri) ports.pictures.releasePhoto(photoUri);
  }

  const commands = {
    startLineTest() {
      camera.wake();
      setLineTest({ phase: 'waiting' });
    },
    closeLineTest: () => setLineTest(null),

    startShoutTest() {
      shouts = [];
      shoutTestEndsNs = now() + SHOUT_TEST_NS;
      core.setMicrophone({ fault: null });
      set({ shoutTest: { phase: 'listening' } });
    },
    finishShoutTest() {
      if (get().shoutTest?.phase !== 'listening') return;
      const { grades, voiceprints } = gradeShoutTest(shouts.splice(0));
      set({ shoutTest: { phase: 'graded', grades } });
      if (voiceprints.length === 0) return;
      ports.logbook
        .learnVoice(voiceprints)
        .catch((error: Error) => ports.notices.show(`Your voice was not saved. ${error.message}`));
    },
    closeShoutTest: () => set({ shoutTest: null }),
  };

  return {
    commands,
    see,
    hear: (shout: HeardShout) => void shouts.push(shout),
    tick() {
      if (now() >= shoutTestEndsNs) commands.finishShoutTest();
    },
    /** A photo that was taken stays until the user closes it. */
    sync() {
      if (get().lineTest?.phase === 'waiting' && !get().camera.active) setLineTest(null);
    },
  };
}
