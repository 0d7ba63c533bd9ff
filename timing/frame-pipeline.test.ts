import { NS_PER_MS, NS_PER_S } from '@/constants/time';

import { findCrossings } from './finish/refine';
import { createScene, film } from './finish/testing/scene';
import { createFramePipeline, processFrame } from './frame-pipeline';

it.each([0.5, 2])('reports only the new runner after %s s of not watching', (pauseS) => {
  const [firstNs, stopNs, secondNs] = [1.2, 1.35, 5].map((seconds) => seconds * NS_PER_S);
  const scene = createScene({ movers: [{ torsoNs: firstNs }, { torsoNs: secondNs }] });
  const pipeline = createFramePipeline();
  const events = [];
  for (const frame of film(scene, 30, 5.6)) {
    const watching = frame.timestampNs < stopNs || frame.timestampNs > stopNs + pauseS * NS_PER_S;
    const request = { lineX: 0.5, sensitivity: 'medium', placement: 0, watching };
    processFrame(pipeline, frame, request, (event) => events.push(event));
  }

  const crossings = events.flatMap(({ window }) => (window ? findCrossings(window) : []));
  expect(crossings).toHaveLength(1);
  expect(Math.abs(crossings[0].timestampNs - secondNs)).toBeLessThan(10 * NS_PER_MS);
});
