import { Screen } from '@/components/ui/screen';

export function RunDetailScreen() {
  return <Screen title="RunDetail">{null}</Screen>;
}
