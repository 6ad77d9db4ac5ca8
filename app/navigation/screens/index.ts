import type { ComponentType } from 'react';
import type { OwnerRoutes } from '@/types/routes';
import { backupScreens } from './backup';
import { coreScreens } from './core';
import { payrollScreens } from './payroll';
import { photoScreens } from './photos';
import { reportScreens } from './reports';
import { toolScreens } from './tools';

export const ownerScreens = Object.entries({
  ...coreScreens,
  ...photoScreens,
  ...payrollScreens,
  ...reportScreens,
  ...backupScreens,
  ...toolScreens,
}) as [keyof OwnerRoutes, ComponentType<object>][];
