import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { RootRoutes } from '@/types/routes';
import { ownerScreens } from './screens';

const pathOf = (screenName: string) => screenName.replace(/\B[A-Z]/g, '-$&').toLowerCase();

/** Gives a browser's back button and reload their meaning. A phone takes no links. */
export const linking: LinkingOptions<RootRoutes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    initialRouteName: 'Main',
    screens: {
      ...Object.fromEntries(ownerScreens.map(([name]) => [name, pathOf(name)])),
      FirstRun: 'welcome',
      Main: {
        screens: {
          Jobs: '',
          TimeClock: 'time-clock',
          Camera: 'camera',
          Reports: 'reports',
          Settings: 'settings',
        },
      },
      JobDetail: {
        path: 'job/:jobId',
        screens: { JobPhotos: 'photos', JobTime: 'time', JobReports: 'reports', JobLog: 'log' },
      } as object,
    },
  },
};
