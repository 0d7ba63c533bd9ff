import { drawnSize, type Size } from '@/utils/line-geometry';

const RAIL_WIDTH = 96;
const ROW_HEIGHT = 80;

/** Fits the whole picture in the stage, with the tools beside an upright one or under a wide one. */
export function layOutStage(frame: Size, stage: Size) {
  const beside = frame.height >= frame.width;
  const room = beside
    ? { ...stage, width: stage.width - RAIL_WIDTH }
    : { ...stage, height: stage.height - ROW_HEIGHT };
  const picture = drawnSize(frame, room, 'contain');
  const tools = beside
    ? { width: stage.width - picture.width, height: picture.height }
    : { width: stage.width, height: ROW_HEIGHT };
  return { beside, picture, tools };
}
