const twoDigits = (value: number) => String(value).padStart(2, '0');

/** Rounds half up in integers, because 12.405 is just under its decimal value as a float. */
export const toHundredths = (ms: number) => Math.floor((Math.round(ms) + 5) / 10);

function formatHundredths(hundredths: number) {
  return `${Math.floor(hundredths / 100)}.${twoDigits(hundredths % 100)}`;
}

/** 12405 ms reads "12.41", on screen and in CSV. */
export const formatSeconds = (ms: number) => formatHundredths(toHundredths(ms));

/** The signed difference between two times as they are shown, so that the figures add up. */
export function formatGap(timeMs: number, referenceMs: number) {
  const gap = toHundredths(timeMs) - toHundredths(referenceMs);
  return `${gap < 0 ? '-' : '+'}${formatHundredths(Math.abs(gap))}`;
}

/** mm:ss.hh */
export function formatClock(ms: number) {
  const hundredths = toHundredths(Math.max(0, ms));
  const seconds = formatHundredths(hundredths % 6000).padStart(5, '0');
  return `${twoDigits(Math.floor(hundredths / 6000))}:${seconds}`;
}

/** m:ss, for a wait of whole seconds. */
export const formatWait = (seconds: number) =>
  `${Math.floor(seconds / 60)}:${twoDigits(seconds % 60)}`;
