import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { clsx } from 'clsx';
import { View } from 'react-native';

import type { TabRoutes } from '@/types/navigation';

import { Icon } from './icon';
import { Pressable } from './pressable';

const ICONS = {
  Time: 'stopwatch',
  History: 'list',
  Progress: 'trending-up',
  Settings: 'settings',
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <View role="tablist" className="flex-row bg-raised" style={{ paddingBottom: insets.bottom }}>
      {state.routes.map(({ key, name }, index) => {
        const current = index === state.index;
        const icon = ICONS[name as keyof TabRoutes];
        return (
          <Pressable
            key={key}
            role="tab"
            aria-label={name}
            aria-selected={current}
            onPress={() => navigation.navigate(name)}
            className="h-[68px] flex-1 items-center justify-center"
          >
            <View
              className={clsx(
                'h-[44px] w-[44px] items-center justify-center rounded-control',
                current && 'bg-ink',
              )}
            >
              <Icon
                name={current ? icon : `${icon}-outline`}
                color={current ? 'canvas' : 'ink-soft'}
              />
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
