import { Screen } from '@/components/ui/screen';

export function HistoryScreen() {
  return <Screen title="History">{null}</Screen>;
}
