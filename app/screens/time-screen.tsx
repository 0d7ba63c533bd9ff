import { Screen } from '@/components/ui/screen';

export function TimeScreen() {
  return <Screen title="Time">{null}</Screen>;
}
