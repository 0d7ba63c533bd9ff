import { Screen } from '@/components/ui/screen';

export function PaywallScreen() {
  return <Screen title="Paywall">{null}</Screen>;
}
