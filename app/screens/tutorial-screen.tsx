import { Screen } from '@/components/ui/screen';

export function TutorialScreen() {
  return <Screen title="Tutorial">{null}</Screen>;
}
