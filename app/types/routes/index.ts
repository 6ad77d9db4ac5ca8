import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { ComponentType } from 'react';
import type { BackupRoutes } from './backup';
import type { CoreRoutes, MainTabRoutes } from './core';
import type { PayrollRoutes } from './payroll';
import type { PhotoRoutes } from './photos';
import type { ReportRoutes } from './reports';
import type { ToolRoutes } from './tools';

/** Every screen that Crew mode leaves out. Parameters are strings, as they stand in a browser's address too. */
export type OwnerRoutes = CoreRoutes & PhotoRoutes & PayrollRoutes & ReportRoutes & BackupRoutes & ToolRoutes;

export type RootRoutes = OwnerRoutes & {
  FirstRun: undefined;
  Main: NavigatorScreenParams<MainTabRoutes> | undefined;
};

export type ScreenProps<Name extends keyof RootRoutes> = StackScreenProps<RootRoutes, Name>;

export type ScreensOf<Routes> = {
  [Name in keyof Routes & keyof RootRoutes]: ComponentType<ScreenProps<Name>>;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how the library learns our routes
    interface RootParamList extends RootRoutes {}
  }
}
