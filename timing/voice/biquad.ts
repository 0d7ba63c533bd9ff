import { SAMPLE_RATE } from '@/constants/audio';

/** Filters in place, and carries on from the previous call. */
export type Filter = (samples: Float32Array) => void;

const NEGLIGIBLE = 1e-20;

function biquad(hz: number, q: number, zeros: (cosine: number) => number[]): Filter {
  const angle = (2 * Math.PI * hz) / SAMPLE_RATE;
  const damping = Math.sin(angle) / (2 * q);
  const poles = [-2 * Math.cos(angle), 1 - damping];
  const coefficients = [...zeros(Math.cos(angle)), ...poles].map((value) => value / (1 + damping));
  let state = [0, 0];
  return (samples) => {
    // An interpreter reads locals much faster than captured variables.
    const [b0, b1, b2, a1, a2] = coefficients;
    let [first, second] = state;
    for (let i = 0, count = samples.length; i < count; i++) {
      const input = samples[i];
      const output = b0 * input + first;
      first = b1 * input - a1 * output + second;
      second = b2 * input - a2 * output;
      samples[i] = output;
    }
    // Neither a sample that is not a number nor a slow subnormal one may linger.
    state = Math.abs(first) + Math.abs(second) > NEGLIGIBLE ? [first, second] : [0, 0];
  };
}

export function lowPass(hz: number): Filter {
  return biquad(hz, Math.SQRT1_2, (cosine) => [(1 - cosine) / 2, 1 - cosine, (1 - cosine) / 2]);
}

export function highPass(hz: number): Filter {
  return biquad(hz, Math.SQRT1_2, (cosine) => [(1 + cosine) / 2, -1 - cosine, (1 + cosine) / 2]);
}

export function notch(hz: number, widthHz: number): Filter {
  return biquad(hz, hz / widthHz, (cosine) => [1, -2 * cosine, 1]);
}
