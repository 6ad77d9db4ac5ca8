import { showToast } from '@/components/Toast';
import { i18n } from '@/locales/i18n';
import type { Move } from './services/refileShots';

export function announceMove(move: Move | undefined): void {
  if (move) showToast(i18n.t('photos.moved', { count: move.count, job: move.job.name }));
}
