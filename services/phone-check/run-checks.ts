import { requestCameraPermission } from '@/services/camera/camera-permission';
import { requestMicrophonePermission } from '@/services/microphone/microphone';
import { checkRecogniser, recognisers } from '@/services/recogniser/recogniser';
import { judgeClocks, judgeDropped, judgeFrames, judgeTone, judgeWord } from '@/timing/check/judge';
import type { CameraTrial, CheckName, Finding, SoundTrial } from '@/types/phone-check';

import { tryCamera, type FeedListener } from './camera-trial';
import { trySound } from './sound-trial';
import { tryWord } from './word-trial';

/** A browser has only the first. */
const WORD_CHECKS = (['bundled', 'system'] as const).slice(0, recognisers.length);

export const CHECKS: CheckName[] = ['frames', 'dropped', 'tone', 'clocks', ...WORD_CHECKS];

export type Findings = Partial<Record<CheckName, Finding>>;

type Run = {
  runFeed(listener: FeedListener | null): void;
  report(findings: Findings): void;
  signal: AbortSignal;
};

const isGranted = (asking: Promise<string>) =>
  asking.then(
    (answer) => answer === 'granted',
    () => false,
  );

/** Tries each part in turn through the services that a sprint uses, in the order of `CHECKS`. */
export async function runChecks({ runFeed, report, signal }: Run): Promise<void> {
  // Both prompts come first, since one would pause the camera.
  const maySee = await isGranted(requestCameraPermission());
  const mayHear = await isGranted(requestMicrophonePermission());

  const camera: CameraTrial = maySee ? await tryCamera(runFeed) : { problem: 'denied' };
  report({ frames: judgeFrames(camera), dropped: judgeDropped(camera) });
  if (signal.aborted) return;

  const sound: SoundTrial = mayHear ? await trySound(signal) : { problem: 'denied' };
  report({ tone: judgeTone(sound), clocks: judgeClocks(camera, sound) });
  if (signal.aborted) return;

  const fault = await checkRecogniser();
  const refused = fault === 'microphone-denied' || fault === 'speech-denied';
  for (const [index, name] of WORD_CHECKS.entries()) {
    if (signal.aborted) return;
    report({
      [name]: judgeWord(name, refused ? { problem: 'denied' } : await tryWord(recognisers[index])),
    });
  }
}
