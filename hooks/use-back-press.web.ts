import { useEffect, useEffectEvent } from 'react';

/** Escape stands in for Android's Back. The last one mounted wins. */
const handlers: (() => void)[] = [];

function handleKey(event: KeyboardEvent) {
  if (event.key === 'Escape') handlers.at(-1)?.();
}

export function useBackPress(onBack: () => void) {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    const handler = () => handleBack();
    handlers.push(handler);
    document.addEventListener('keydown', handleKey, true);
    return () => {
      handlers.splice(handlers.indexOf(handler), 1);
      if (handlers.length === 0) document.removeEventListener('keydown', handleKey, true);
    };
  }, []);
}
