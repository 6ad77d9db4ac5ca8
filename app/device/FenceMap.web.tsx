import type { ComponentType } from 'react';
import type { FenceMapProps } from './FenceMap.types';

export const FenceMap: ComponentType<FenceMapProps> | null = null;
