import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { ScreenBoundary } from '@/components/ScreenBoundary';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { whenFreeToLeave } from '@/store/screenHold';
import type { IconName } from '@/types/controls';
import type { JobTabRoutes, MainTabRoutes } from '@/types/routes/core';

type TabName = keyof MainTabRoutes | keyof JobTabRoutes;

const ICONS: Record<TabName, IconName> = {
  Jobs: 'briefcase-outline',
  TimeClock: 'time-outline',
  Camera: 'camera-outline',
  Reports: 'document-text-outline',
  Settings: 'settings-outline',
  JobPhotos: 'images-outline',
  JobTime: 'time-outline',
  JobReports: 'document-text-outline',
  JobLog: 'journal-outline',
};

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  return (
    <View
      role="tablist"
      className="flex-row border-t border-hairline bg-card"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => {
        const name = route.name as TabName;
        const label = t(`common.tabs.${name}`);
        const color = index === state.index ? 'accent' : 'muted';
        return (
          <Tappable
            key={route.key}
            role="tab"
            aria-selected={index === state.index}
            label={label}
            onPress={() => whenFreeToLeave(() => navigation.navigate(name))}
            className="min-w-[16%] shrink grow items-center gap-0.5 py-2"
          >
            <Icon name={ICONS[name]} color={color} />
            <Text variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
              {label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

function TabScreen({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  const [wasShown, setWasShown] = useState(isFocused);
  if (isFocused && !wasShown) setWasShown(true);
  // A list that starts under another screen measures its rows as empty, and mounts them all.
  if (!wasShown) return null;
  // A browser stacks the other tabs underneath, where the keyboard could still reach them.
  return (
    <View className={`flex-1 ${isFocused ? '' : 'web:invisible'}`}>
      <ScreenBoundary>{children}</ScreenBoundary>
    </View>
  );
}

export const tabNavigatorProps = {
  tabBar: (props: BottomTabBarProps) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screenLayout: ({ children }: { children: ReactNode }) => <TabScreen>{children}</TabScreen>,
};
