export function createFramePipeline() {
  'worklet';
  return { count: 0 };
}

export function processFrame(pipeline, frame, request, emit) {
  'worklet';
  if (request.lineX < 0) throw new Error('No such line');
  emit({
    kind: 'echo',
    count: ++pipeline.count,
    frame,
    request,
    seesTheApp: 'expect' in globalThis,
  });
}
