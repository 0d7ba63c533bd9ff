import { useEffect, useState } from 'react';

/** False until `key` has stayed the same for `delayMs`. */
export function useElapsed(delayMs: number, key: unknown) {
  const [steady, setSteady] = useState({ key, elapsed: true });
  if (steady.key !== key) setSteady({ key, elapsed: false });
  useEffect(() => {
    const timer = setTimeout(() => setSteady({ key, elapsed: true }), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs, key]);
  return steady.elapsed;
}
