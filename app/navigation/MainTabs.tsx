import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useAutomaticBackup } from '@/features/backup/useAutomaticBackup';
import { CameraScreen } from '@/features/camera/CameraScreen';
import { JobsScreen } from '@/features/jobs/JobsScreen';
import { usePhotoUpkeep } from '@/features/photos/usePhotoUpkeep';
import { ReportHistoryScreen } from '@/features/reports/ReportHistoryScreen';
import { SettingsScreen } from '@/features/settings/SettingsScreen';
import { TimeClockScreen } from '@/features/time-clock/TimeClockScreen';
import { useCrewMode } from '@/store/crewMode';
import type { MainTabRoutes } from '@/types/routes/core';
import { tabNavigatorProps } from './TabBar';

const Tabs = createBottomTabNavigator<MainTabRoutes>();

export function MainTabs() {
  const isOwner = !useCrewMode().on;
  usePhotoUpkeep();
  useAutomaticBackup();

  return (
    <Tabs.Navigator {...tabNavigatorProps}>
      {isOwner && <Tabs.Screen name="Jobs" component={JobsScreen} />}
      <Tabs.Screen name="TimeClock" component={TimeClockScreen} />
      <Tabs.Screen name="Camera" component={CameraScreen} />
      {isOwner && <Tabs.Screen name="Reports" component={ReportHistoryScreen} />}
      {isOwner && <Tabs.Screen name="Settings" component={SettingsScreen} />}
    </Tabs.Navigator>
  );
}
