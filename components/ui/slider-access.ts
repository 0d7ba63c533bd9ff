import type { AccessibilityActionEvent } from 'react-native';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }, { name: 'activate' }];
const STEPS: Record<string, number> = {
  increment: 1,
  decrement: -1,
  activate: 0,
  ArrowRight: 1,
  ArrowLeft: -1,
  Enter: 0,
};

/** Makes a view a slider for screen readers and keyboards. A step of 0 accepts it as it stands. */
export function sliderAccess(onStep: (step: number) => void) {
  const take = (name: string) => name in STEPS && onStep(STEPS[name]);
  return {
    accessible: true,
    role: 'slider',
    tabIndex: 0,
    accessibilityActions: ACTIONS,
    onAccessibilityAction: (event: AccessibilityActionEvent) => take(event.nativeEvent.actionName),
    onKeyDown: (event: { nativeEvent: { key: string } }) => take(event.nativeEvent.key),
  } as const;
}
