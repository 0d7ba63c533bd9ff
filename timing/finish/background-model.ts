import { spreadEvenly } from '@/utils/statistics';

import { blankPicture, type Grid, type Picture, samplePicture } from './picture';
import { leastGain, type Shot } from './shot';

/** The scene without the runner, and how far each cell may differ from it and still be scenery. */
export type BackgroundModel = Picture & {
  grid: Grid;
  lightSlack: Int16Array;
  colourSlack: Int16Array;
};

/** Spread evenly in time, so that even a walker hides a cell in fewer than half of them. */
const SHOTS = 7;
const LIGHT_SLACK = { floor: 3, perLight: 0.025, perSpread: 3 };
const COLOUR_SLACK = { floor: 4, perSpread: 3 };
/** Limited-range white, less black. What is brighter in any shot has lost its colour there. */
const WHITE = 219;
const SLACK_PER_CLIPPED_LEVEL = 0.7;

/** Writes each cell's median, and adds to `spread` how far a typical layer lies from it. */
function takeMedians(layers: Int16Array[], medians: Int16Array, spread: Float32Array) {
  const count = layers.length;
  const sorted = new Int16Array(count);
  const middle = count >> 1;
  const [low, high] = [Math.max(0, middle - 2), Math.min(count - 1, middle + 2)];
  for (let cell = 0; cell < medians.length; cell++) {
    for (let i = 0; i < count; i++) sorted[i] = layers[i][cell];
    const value = (medians[cell] = sorted.sort()[middle]);
    // The runner may be on one side of the median, so the other side is used.
    const below = value - sorted[low];
    const above = sorted[high] - value;
    spread[cell] += below < above ? below : above;
  }
}

/** Steadies a noisy estimate with its neighbours, but keeps the ridge along a level edge. */
function blur(values: Float32Array, columns: number): Float32Array {
  const pass = (source: Float32Array, step: number) => {
    const target = source.slice();
    for (let i = step, end = source.length - step; i < end; i++) {
      target[i] = (source[i - step] + source[i] + source[i + step]) / 3;
    }
    return target;
  };
  const along = pass(pass(values, 1), 2);
  const around = pass(along, columns);
  for (let i = 0; i < along.length; i++) if (around[i] > along[i]) along[i] = around[i];
  return along;
}

export function modelBackground(shots: Shot[], grid: Grid): BackgroundModel {
  const cells = grid.columns * grid.rows;
  const whole = { from: 0, until: grid.columns };
  const layers = spreadEvenly(shots, SHOTS, ({ time }) => time).map((shot) =>
    samplePicture(shot, grid, whole),
  );
  const scene = blankPicture(cells);
  const [lightSpread, colourSpread] = [new Float32Array(cells), new Float32Array(cells)];
  for (const channel of ['light', 'blue', 'red'] as const) {
    const spread = channel === 'light' ? lightSpread : colourSpread;
    takeMedians(
      layers.map((layer) => layer[channel]),
      scene[channel],
      spread,
    );
  }
  const lightSlack = blur(lightSpread, grid.columns);
  const colourSlack = blur(colourSpread, grid.columns);
  const { floor, perLight, perSpread } = LIGHT_SLACK;
  const white = (shots[0].frame.fullRange ? 255 : WHITE) * Math.min(...shots.map(leastGain));
  for (let cell = 0; cell < cells; cell++) {
    const light = scene.light[cell];
    const brightest = light + Math.max(0, 1.8 * scene.blue[cell], 1.5 * scene.red[cell]);
    const clipped = brightest > white ? SLACK_PER_CLIPPED_LEVEL * (brightest - white) : 0;
    lightSlack[cell] = floor + clipped + perLight * light + perSpread * lightSlack[cell];
    colourSlack[cell] = COLOUR_SLACK.floor + clipped + COLOUR_SLACK.perSpread * colourSlack[cell];
  }
  return {
    ...scene,
    grid,
    lightSlack: new Int16Array(lightSlack),
    colourSlack: new Int16Array(colourSlack),
  };
}
