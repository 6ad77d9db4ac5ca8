import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import type { Progress } from '../backupStatus';
import { FileProgress } from './FileProgress';

export type WorkKind = 'restore' | 'copy' | 'delete';

interface WorkCardProps {
  kind: WorkKind;
  progress: Progress;
  onCancel(): void;
}

/** Takes a screen's place during a long job. */
export function WorkCard({ kind, ...props }: WorkCardProps) {
  const { t } = useTranslation();
  // A restore can take an hour, and a phone that locks itself suspends the app.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <Card>
      <Text>{t(kind === 'restore' ? 'backup.work.checksFirst' : 'backup.work.keepOpen')}</Text>
      <FileProgress label={t(`backup.work.${kind}`)} {...props} />
    </Card>
  );
}
