import { clsx } from 'clsx';
import { View } from 'react-native';

/** Only a picture: the whole row is the switch, which gives a thumb more to hit. */
export function Toggle({ on }: { on: boolean }) {
  return (
    <View className={clsx('h-7 w-12 rounded-full p-1', on ? 'items-end bg-accent' : 'bg-hairline')}>
      <View className={clsx('size-5 rounded-full', on ? 'bg-ink' : 'bg-ink-soft')} />
    </View>
  );
}
