import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { system } from '@/device/system';
import type { Problem } from '@/domain/backup/folder';
import { problemText } from '../wording';

export function ProblemNotice({ problem, onRetry }: { problem: Problem; onRetry?(): void }) {
  const { t } = useTranslation();
  const retry = onRetry && { label: t('common.tryAgain'), onPress: onRetry };
  const settings = problem === 'off' && system.openSettings;
  return (
    <Notice
      {...problemText(problem)}
      action={settings ? { label: t('common.openSettings'), onPress: settings } : retry}
    />
  );
}
