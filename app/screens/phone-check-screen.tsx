import { PhoneCheck } from '@/components/phone-check/phone-check';
import { Screen } from '@/components/ui/screen';
import { useAppNavigation } from '@/hooks/use-app-navigation';

export function PhoneCheckScreen() {
  const navigation = useAppNavigation();
  return (
    <Screen title="Check this phone" onBack={navigation.goBack}>
      <PhoneCheck />
    </Screen>
  );
}
