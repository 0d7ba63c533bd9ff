import type { Frame } from '@/types/camera';

/** About this many square tiles cover a frame of any shape. */
const TILES = 45;
/** Along each side of a tile. A shift of about one cell is what makes a tile look different. */
const CELLS = 4;
const TILE_CELLS = CELLS * CELLS;
/** Edges under this share of the frame's brightness are grain, which the least drift changes. */
const GRAIN = 0.025;
/** Edges under this many luma levels are rounding. */
const PLAIN = 0.2;

/**
 * A frame boiled down to patches: for each tile, its edges from left to right, and then for each
 * tile its edges from top to bottom. They are kept apart because a pan leaves lanes and horizon
 * as they were. Each patch has mean 0 and length 1, so brightness and contrast are gone from it.
 */
export type Descriptor = {
  /** All zeros for a plain patch, which is then like nothing. */
  patches: Float32Array;
  /** 1 for each patch that shows more than grain. */
  detailed: Uint8Array;
};

export type Grid = {
  layout: string;
  columns: number;
  rows: number;
  /** Four samples across each cell, as offsets in a row. */
  sampleColumns: Int32Array;
  cells: Float32Array;
};

export function layoutOf({ width, height, luma }: Frame) {
  'worklet';
  return `${width} ${height} ${luma.bytesPerSample}`;
}

export function createGrid(frame: Frame): Grid {
  'worklet';
  const { width, height, luma } = frame;
  const columns = Math.max(1, Math.round(Math.sqrt((TILES * width) / height)));
  const rows = Math.max(1, Math.round(TILES / columns));
  // One more cell each way, so that the last has a neighbour to differ from.
  const sampleColumns = new Int32Array(4 * (columns * CELLS + 1));
  for (let at = 0; at < sampleColumns.length; at++) {
    const x = Math.floor(((at + 0.5) * width) / sampleColumns.length);
    sampleColumns[at] = x * luma.bytesPerSample;
  }
  const cells = new Float32Array((columns * CELLS + 1) * (rows * CELLS + 1));
  return { layout: layoutOf(frame), columns, rows, sampleColumns, cells };
}

export function createDescriptor({ columns, rows }: Grid): Descriptor {
  'worklet';
  const count = 2 * columns * rows;
  return { patches: new Float32Array(count * TILE_CELLS), detailed: new Uint8Array(count) };
}

export function copyDescriptor(from: Descriptor, to: Descriptor) {
  'worklet';
  to.patches.set(from.patches);
  to.detailed.set(from.detailed);
}

/** Returns the mean of the cells. */
function averageCells({ sampleColumns, cells, rows }: Grid, { luma, height }: Frame) {
  'worklet';
  const { data, bytesPerRow } = luma;
  const cellRows = rows * CELLS + 1;
  let total = 0;
  const rowAt = height / (4 * cellRows);
  for (let row = 0, cell = 0; row < cellRows; row++) {
    const a = Math.floor((4 * row + 0.5) * rowAt) * bytesPerRow;
    const b = Math.floor((4 * row + 1.5) * rowAt) * bytesPerRow;
    const c = Math.floor((4 * row + 2.5) * rowAt) * bytesPerRow;
    const d = Math.floor((4 * row + 3.5) * rowAt) * bytesPerRow;
    for (let at = 0, end = sampleColumns.length; at < end;) {
      let sum = 0;
      for (const cellEnd = at + 4; at < cellEnd; at++) {
        const x = sampleColumns[at];
        sum += data[a + x] + data[b + x] + data[c + x] + data[d + x];
      }
      cells[cell++] = sum / 16;
      total += sum;
    }
  }
  return total / (16 * cells.length);
}

function firstCell({ columns, rows }: Grid, patch: number) {
  'worklet';
  const tile = patch % (columns * rows);
  return CELLS * (Math.floor(tile / columns) * (columns * CELLS + 1) + (tile % columns));
}

/** Overwrites `descriptor` with what `frame` shows. */
export function describeFrame(grid: Grid, frame: Frame, descriptor: Descriptor) {
  'worklet';
  const grain = PLAIN + GRAIN * averageCells(grid, frame);
  const { cells } = grid;
  const { patches } = descriptor;
  const stride = grid.columns * CELLS + 1;
  const tiles = grid.columns * grid.rows;
  for (let patch = 0; patch < 2 * tiles; patch++) {
    const neighbour = patch < tiles ? 1 : stride;
    const start = patch * TILE_CELLS;
    const end = start + TILE_CELLS;
    let sum = 0;
    let squares = 0;
    for (let at = start, cell = firstCell(grid, patch); at < end; cell += stride - CELLS) {
      for (const rowEnd = at + CELLS; at < rowEnd; at++, cell++) {
        const edge = cells[cell + neighbour] - cells[cell];
        patches[at] = edge;
        sum += edge;
        squares += edge * edge;
      }
    }
    const mean = sum / TILE_CELLS;
    const length = Math.sqrt(squares - sum * mean);
    descriptor.detailed[patch] = length > grain * CELLS ? 1 : 0;
    if (length > PLAIN * CELLS) {
      for (let at = start; at < end; at++) patches[at] = (patches[at] - mean) / length;
    } else {
      patches.fill(0, start, end);
    }
  }
}

/** The correlation of one patch in two descriptors: 1 when they are alike, about 0 when unrelated. */
export function correlation(
  { patches: one }: Descriptor,
  { patches: other }: Descriptor,
  patch: number,
) {
  'worklet';
  let sum = 0;
  for (let at = patch * TILE_CELLS, end = at + TILE_CELLS; at < end; at++) {
    sum += one[at] * other[at];
  }
  return sum;
}
