import type { ShoutGrade } from '@/timing/voice/shout-test';

const LOUDER =
  'Face the phone and shout one short, sharp START. Keep the bottom of the phone uncovered and out of the wind.';

type Advice = { title: string; advice: string; next: 'done' | 'again' | 'countdown' };

export function adviseOnShouts(grades: ShoutGrade[]): Advice {
  const count = (grade: ShoutGrade) => grades.filter((one) => one === grade).length;
  if (count('clear') === grades.length) {
    return { title: 'Loud and clear', advice: 'Shout just like that on every rep.', next: 'done' };
  }
  if (count('missed') === 0)
    return { title: 'Heard, but only just', advice: LOUDER, next: 'again' };
  const title =
    count('missed') === grades.length ? 'Nothing was heard' : 'Not every shout was heard';
  return { title, advice: `${LOUDER} If that fails too, use a countdown.`, next: 'countdown' };
}
