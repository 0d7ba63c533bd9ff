import { NS_PER_S } from '@/constants/time';
import type { Crossing } from '@/types/camera';

import { findFigure } from './figure';
import { measurePassage, type Passage } from './passage';
import { choosePhoto } from './photo';
import { clamp } from './statistics';
import { type Shot, steadyShots } from './steady';
import { findTrack, surveyShots } from './track';
import type { CrossingWindow } from './watcher';

/** A runner in the far lane is a fifth of the frame's height, and a passer-by beyond it far less. */
const MIN_HEIGHT_SHARE = 0.11;
/** The track is the middle of a body, which reaches the line up to this long after the chest. */
const TRACK_LAG_S = 0.2;
/** A close measurement must confirm the speed that it set out from, within this share. */
const SPEED_AGREEMENT = 0.2;
const ATTEMPTS = 2;

// In body heights, or body heights a second.
const MAX_SCATTER = 0.06;
const MIN_SPEED = 0.15;
/** A brisk walk is 1.0 and a slow jog 1.3. */
const RUNNING_SPEED = 1.15;
/** Someone so near that the frame cuts off their legs is measured by the depth of their chest. */
const HEIGHT_PER_DEPTH = 6;
const CUT_OFF_SHARE = 0.7;
/** How far the middle of a body can be from the front of its chest. */
const MAX_AHEAD = 0.25;
/** How far off the line the runner may be in a sharp photo before a coarser one is preferred. */
const PHOTO_TOLERANCE = 0.06;

function findPassage(window: CrossingWindow, shots: Shot[], line: number): Passage | null {
  const { peakNs, fromNs, untilNs, rowStep } = window;
  const survey = surveyShots(shots, line, rowStep);
  const [from, until] = [(fromNs - peakNs) / NS_PER_S, (untilNs - peakNs) / NS_PER_S];
  let track = findTrack(survey, line, from, until + TRACK_LAG_S);
  for (let attempt = 0; track && attempt < ATTEMPTS; attempt++) {
    const figure = findFigure(survey, track, line);
    if (!figure || figure.height < MIN_HEIGHT_SHARE * shots[0].frame.height) return null;
    const passage = measurePassage(shots, figure, line, rowStep);
    if (!passage || Math.abs(passage.track.speed) < MIN_SPEED * passage.height) return null;
    const agrees = Math.abs(passage.track.speed / track.speed - 1) <= SPEED_AGREEMENT;
    if (agrees && passage.scatter <= MAX_SCATTER) return passage;
    track = passage.track;
  }
  return null;
}

/** Whether the chest was seen past the line, or the figure left the frame heading for it. */
function wentThrough({ track, torso, height, lastX }: Passage, line: number, shots: Shot[]) {
  const { time, frame } = shots[shots.length - 1];
  const finalX = track.x + track.speed * time;
  const past = Math.sign(track.speed) * (lastX - line) + (torso?.ahead ?? MAX_AHEAD * height);
  return past >= 0 || finalX < 0 || finalX > frame.width;
}

function crossingTime({ track, torso, height }: Passage, line: number, window: CrossingWindow) {
  const nsPerPixel = NS_PER_S / Math.abs(track.speed);
  const middleNs = window.peakNs + ((line - track.x) / track.speed) * NS_PER_S;
  if (torso) return middleNs - torso.ahead * nsPerPixel;
  // The band's own time stands, unless a shadow or a leaf set it off before the body came.
  return clamp(window.onsetNs, middleNs - MAX_AHEAD * height * nsPerPixel, middleNs);
}

function isRunning({ track, torso, height }: Passage, frameHeight: number): boolean {
  const isCutOff = torso && height >= CUT_OFF_SHARE * frameHeight;
  const tall = isCutOff ? Math.max(height, HEIGHT_PER_DEPTH * torso.depth) : height;
  return Math.abs(track.speed) >= RUNNING_SPEED * tall;
}

/** When the front of a torso reached the line, or null for a false trigger. */
export function refineCrossing(window: CrossingWindow): Crossing | null {
  const { width, height } = window.photos[0];
  const line = window.lineX * width;
  const shots = steadyShots(window);
  const passage = findPassage(window, shots, line);
  if (!passage || !wentThrough(passage, line, shots)) return null;
  const timestampNs = crossingTime(passage, line, window);
  if (timestampNs < window.fromNs || timestampNs > window.untilNs) return null;

  const toleranceS = (PHOTO_TOLERANCE * passage.height) / Math.abs(passage.track.speed);
  const photo = choosePhoto(window, timestampNs, toleranceS * NS_PER_S);
  return { timestampNs, atRunningSpeed: isRunning(passage, height), photo };
}
