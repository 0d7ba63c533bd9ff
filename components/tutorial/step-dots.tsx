import { clsx } from 'clsx';
import { View } from 'react-native';

export function StepDots({ current, count }: { current: number; count: number }) {
  return (
    <View
      accessible
      role="img"
      aria-label={`Step ${current + 1} of ${count}`}
      className="flex-row justify-center gap-2"
    >
      {Array.from({ length: count }, (_, step) => (
        <View
          key={step}
          className={clsx(
            'h-2 rounded-full',
            step === current ? 'w-6 bg-ink' : 'w-2 bg-ink-soft/50',
          )}
        />
      ))}
    </View>
  );
}
