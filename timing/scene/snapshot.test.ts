import { createFramePipeline, processFrame } from '@/timing/frame-pipeline';

import { frameOf } from './testing/views';

it("copies one frame for each new number, and the copy outlives the camera's buffer", () => {
  const pipeline = createFramePipeline();
  const frame = frameOf(() => 0, 0, 18, 32);
  const levels = [];
  [0, 1, 1, 2].forEach((snapshot, level) => {
    frame.luma.data.fill(level);
    const request = { lineX: 0.5, sensitivity: 'medium', placement: 0, watching: false, snapshot };
    processFrame(pipeline, frame, request, (event) => levels.push(event.frame.luma.data));
  });
  expect(levels.map(([first]) => first)).toEqual([1, 3]);
});
