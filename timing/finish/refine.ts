import { NS_PER_S } from '@/constants/time';
import type { Crossing } from '@/types/camera';
import { clamp, leastBy } from '@/utils/statistics';

import { findFigure } from './figure';
import { measurePassage, type Passage } from './passage';
import { choosePhoto, prepareFilm } from './photo';
import { withoutShade } from './shadow';
import { type Shot, steadyShots } from './steady';
import { findTrack, surveyShots } from './track';
import type { CrossingWindow } from './watcher';

/** A runner in the far lane is a fifth of the frame's height, and a passer-by beyond it far less. */
const MIN_HEIGHT_SHARE = 0.11;
/** In frame heights a second: less than a walker in the far lane. */
const MIN_SPEED = 0.08;
/** A close measurement must confirm the speed that it set out from, within this share. */
const SPEED_AGREEMENT = 0.18;
const ATTEMPTS = 3;
const BODY_HEIGHT_M = 1.72;

// In body heights, or body heights a second.
const MAX_SCATTER = 0.07;
/** The height is a share of the frame's. No torso measured is deeper than a quarter. */
const LIMB = { depth: 0.33, scatter: 0.02, heightShare: 0.3 };
/** Twice the world record, which leaves room for a height measured short. */
const MAX_SPEED = 14;
/** How far the middle of a body can be from the front of its chest. */
const MAX_AHEAD = 0.25;
/** How far off the line the runner may be in a sharp photo before a coarser one is preferred. */
const PHOTO_TOLERANCE = 0.06;

function findPassage(window: CrossingWindow, shots: Shot[], line: number): Passage | null {
  const { peakNs, fromNs, untilNs, rowStep, height } = window;
  const [from, until] = [(fromNs - peakNs) / NS_PER_S, (untilNs - peakNs) / NS_PER_S];
  let survey = surveyShots(shots, line, rowStep);
  let track = findTrack(survey, line, from, until);
  for (let attempt = 0; track && attempt < ATTEMPTS; attempt++) {
    const figure = findFigure(survey, track, line);
    if (!figure || figure.height * rowStep < MIN_HEIGHT_SHARE * height) return null;
    const passage = measurePassage(shots, figure, line, rowStep);
    if (!passage && figure.isShaded) {
      // A shadow that falls towards the camera can be larger than its runner.
      const { backdrop, silhouettes } = survey;
      survey = { backdrop, silhouettes: silhouettes.map((one) => withoutShade(one, backdrop)) };
      track = findTrack(survey, line, from, until);
      continue;
    }
    if (!passage || Math.abs(passage.track.speed) < MIN_SPEED * height) return null;
    const agrees = Math.abs(passage.track.speed / track.speed - 1) <= SPEED_AGREEMENT;
    if (agrees && passage.scatter <= MAX_SCATTER) return passage;
    track = passage.track;
  }
  return null;
}

/** The arm of someone who stands by the line makes a small, squat figure that moves in jerks. */
function isLimb({ torso, height, scatter }: Passage, window: CrossingWindow): boolean {
  const isSquat = !torso || torso.depth > LIMB.depth * height;
  return isSquat && height < LIMB.heightShare * window.height && scatter > LIMB.scatter;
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

/** Everyone whose torso reached the line within the window's span, in order. */
export function findCrossings(window: CrossingWindow): Crossing[] {
  const line = window.lineX * window.sketches[0].width;
  const shots = steadyShots(window);
  const passage = findPassage(window, shots, line);
  if (!passage || isLimb(passage, window) || !wentThrough(passage, line, shots)) return [];
  // The line is fixed to the camera, which may have moved between the crossing and the peak.
  const roughS = (crossingTime(passage, line, window) - window.peakNs) / NS_PER_S;
  const { shiftX } = leastBy(shots, ({ time }) => Math.abs(time - roughS));
  const timestampNs = crossingTime(passage, line - shiftX, window);
  if (!(timestampNs >= window.fromNs && timestampNs <= window.untilNs)) return [];

  const speed = Math.abs(passage.track.speed) / passage.height;
  if (speed > MAX_SPEED) return [];
  const photo = choosePhoto(window, timestampNs, (PHOTO_TOLERANCE / speed) * NS_PER_S);
  return [
    {
      timestampNs,
      speedMps: speed * BODY_HEIGHT_M,
      direction: passage.track.speed > 0 ? 'right' : 'left',
      size: passage.height / window.height,
      estimated: !passage.torso,
      photo,
      film: prepareFilm(window, timestampNs),
    },
  ];
}
