import type { ComponentType } from 'react';
import type { OwnerRoutes } from '@/types/routes';
import { backupScreens } from './backup';
import { coreScreens } from './core';
import { payrollScreens } from './payroll';
import { photoScreens } from './photos';
import { reportScreens } from './reports';

export const ownerScreens = Object.entries({
  ...coreScreens,
  ...photoScreens,
  ...payrollScreens,
  ...reportScreens,
  ...backupScreens,
}) as [keyof OwnerRoutes, ComponentType<object>][];
