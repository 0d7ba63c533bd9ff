import type { Backdrop, Silhouette } from './backdrop';

/** The share of the light that is left in a shadow outdoors. */
const SHADE = { darkest: 0.25, lightest: 0.92 };
/** On greyer ground than this, colour cannot tell a shadow from dark clothes. */
const MIN_GROUND_COLOUR = 8;
/** Edges in the backdrop weaker than this, in levels, may be noise. */
const MIN_EDGE = 8;
const MIN_EDGE_SAMPLES = 60;
/** How much of the ground must show through: less if the colour already points to a shadow. */
const SEE_THROUGH = { alone: 0.4, whenShaded: 0.15 };
/** Every third silhouette is sample enough. */
const SAMPLED_EVERY = 3;

/** Whether a cell has the hue of the ground behind it, only darker. Sky light greys it a little. */
function isShaded({ picture }: Silhouette, backdrop: Backdrop, cell: number): boolean {
  const left = picture.light[cell] / backdrop.light[cell];
  if (!(left > SHADE.darkest && left < SHADE.lightest)) return false;
  const blue = backdrop.blue[cell];
  const red = backdrop.red[cell];
  const colour = Math.hypot(blue, red);
  if (colour < MIN_GROUND_COLOUR) return false;
  const along = (picture.blue[cell] * blue + picture.red[cell] * red) / colour;
  const across = (picture.blue[cell] * red - picture.red[cell] * blue) / colour;
  const expected = left * colour;
  return (
    along > 0.3 * expected && along < 1.3 * expected + 2 && Math.abs(across) < 4 + 0.4 * expected
  );
}

export function withoutShade(silhouette: Silhouette, backdrop: Backdrop): Silhouette {
  const contrast = silhouette.contrast.slice();
  for (let cell = 0; cell < contrast.length; cell++) {
    if (contrast[cell] && isShaded(silhouette, backdrop, cell)) contrast[cell] = 0;
  }
  return { ...silhouette, contrast };
}

/**
 * How much of the backdrop's pattern shows through the silhouettes: 1 for a shadow, 0 for a body,
 * and null where the backdrop has no pattern.
 */
function seeThrough(silhouettes: Silhouette[], { light: scene, grid }: Backdrop): number | null {
  let [samples, shown] = [0, 0];
  for (const {
    contrast,
    picture: { light },
  } of silhouettes) {
    for (const step of [1, grid.columns]) {
      for (let cell = step, end = contrast.length - 2 * step; cell < end; cell++) {
        if (!contrast[cell]) continue;
        const edge = scene[cell + step] - scene[cell];
        if (edge < MIN_EDGE && edge > -MIN_EDGE) continue;
        if (!contrast[cell - step] || !contrast[cell + step] || !contrast[cell + 2 * step])
          continue;
        const dimming =
          (light[cell] + light[cell + step] + 1) / (scene[cell] + scene[cell + step] + 1);
        const share = (light[cell + step] - light[cell]) / (edge * dimming);
        shown += share < -1 ? -1 : share > 1 ? 1 : share;
        samples++;
      }
    }
  }
  return samples < MIN_EDGE_SAMPLES ? null : shown / samples;
}

/** A shadow can have a runner's size, shape and speed, but the ground shows through it. */
export function isShadow(silhouettes: Silhouette[], backdrop: Backdrop, hasShadeColour: boolean) {
  const share = seeThrough(
    silhouettes.filter((_, i) => i % SAMPLED_EVERY === 0),
    backdrop,
  );
  if (share === null) return hasShadeColour;
  return share > (hasShadeColour ? SEE_THROUGH.whenShaded : SEE_THROUGH.alone);
}
