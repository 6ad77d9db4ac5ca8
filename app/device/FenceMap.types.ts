import type { Fence, Point } from '@/domain/fences';

export interface FenceMapProps {
  fence: Fence;
  label: string;
  color: string;
  showsYou: boolean;
  onMovePin(point: Point): void;
}
