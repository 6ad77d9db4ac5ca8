import type { Fence, Point } from '@/domain/fences';

export interface FenceMapProps {
  /** Null until there is a pin. */
  fence: Fence | null;
  label: string;
  color: string;
  showsYou: boolean;
  onMovePin(point: Point): void;
}
