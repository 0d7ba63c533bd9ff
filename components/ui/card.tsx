import { clsx } from 'clsx';
import { View, type ViewProps } from 'react-native';

export function Card({ className, ...view }: ViewProps) {
  return <View className={clsx('rounded-card bg-surface p-4', className)} {...view} />;
}
