import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ProgressBar } from '@/components/ProgressBar';
import type { Build } from '../useBuild';

export function BuildProgress({ progress }: Pick<Build, 'progress'>) {
  const { t } = useTranslation();
  const { done, total } = useStore(progress);
  const label = done < total ? t('reports.preparing', { done, total }) : t('reports.layingOut');
  return <ProgressBar label={label} done={done} total={total} />;
}
