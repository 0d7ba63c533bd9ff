/** Puts animations so far ahead of the stopped clock that they finish at once. */
const ANIMATION_LEAD_MS = 1e9;

/** Stops the page's clock, so that only `moveTo` moves it. Intervals also fire as it moves. */
export function replaceClock(startUs: number) {
  let nowUs = startUs;
  const intervals = new Map<number, { run(): void; everyUs: number; dueUs: number }>();
  const { setInterval, clearInterval, requestAnimationFrame } = window;

  performance.now = () => nowUs / 1000;
  window.requestAnimationFrame = (paint) =>
    requestAnimationFrame((timeMs) => paint(timeMs + ANIMATION_LEAD_MS));
  window.setInterval = (run, everyMs = 0) => {
    const id = setInterval(run, everyMs);
    intervals.set(id, { run, everyUs: everyMs * 1000, dueUs: nowUs + everyMs * 1000 });
    return id;
  };
  window.clearInterval = (id) => {
    intervals.delete(id);
    clearInterval(id);
  };

  return {
    nowUs: () => nowUs,
    intervals: () => intervals.size,
    moveTo(timeUs: number) {
      nowUs = timeUs;
    },
    fireIntervals() {
      for (const interval of intervals.values()) {
        if (interval.dueUs > nowUs) continue;
        interval.dueUs = nowUs + interval.everyUs;
        interval.run();
      }
    },
  };
}

/** Lets React render and promises settle, without a timer's delay. */
export function nextTask() {
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => resolve(port1.close());
    port2.postMessage(null);
  });
}

/** Records each tone, and has it leave the speaker the moment that it is asked for. */
export function recordTones() {
  const tones: { hz: number; atS: number }[] = [];
  const { start } = OscillatorNode.prototype;
  let latest = { contextTime: 0, performanceTime: 0 };
  OscillatorNode.prototype.start = function (contextTime = 0) {
    latest = { contextTime, performanceTime: performance.now() };
    tones.push({ hz: this.frequency.value, atS: latest.performanceTime / 1000 });
    start.call(this, contextTime);
  };
  AudioContext.prototype.getOutputTimestamp = () => latest;
  return tones;
}

/** The real recogniser runs, but takes `delayUs()` on the stopped clock, however busy the machine. */
export function paceRecogniser(nowUs: () => number, delayUs: () => number) {
  const questions: { dueUs: number; answer: Promise<() => void> }[] = [];
  let answered = 0;
  let loading: Promise<unknown> | null = null;

  window.Worker = class extends Worker {
    private hasLoaded = false;

    postMessage(message) {
      super.postMessage(message);
      if (!this.hasLoaded) {
        // The first message only loads the model, and the clock waits for that.
        this.hasLoaded = true;
        loading = new Promise((resolve) => {
          for (const type of ['message', 'error']) this.addEventListener(type, resolve);
        });
        return;
      }
      const deliver = this.onmessage!;
      const answer = new Promise<() => void>((resolve) => {
        this.onmessage = (event) => resolve(() => deliver.call(this, event));
      });
      questions.push({ dueUs: nowUs() + delayUs(), answer });
    }
  };

  return {
    answered: () => answered,
    async answerDue() {
      await loading;
      while (questions[0]?.dueUs <= nowUs()) {
        (await questions.shift()!.answer)();
        answered++;
        await nextTask();
      }
    },
  };
}
