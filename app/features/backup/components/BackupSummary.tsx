import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Rows';
import { useCompany } from '@/context/CompanyContext';
import { countAddedSince } from '@/database/backup';
import type { Db } from '@/database/schema';
import { useFormat } from '@/hooks/useFormat';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useBackupRun, useBackupStatus } from '../backupStatus';
import { countText } from '../wording';
import { FileProgress } from './FileProgress';
import { ProblemNotice } from './ProblemNotice';

async function listAdded(db: Db, since: number | null) {
  return since === null ? [] : (await countAddedSince(db, since)).filter(({ count }) => count > 0);
}

/** The last backup, what it lacks, and the one under way or what stopped it. */
export function BackupSummary({ children }: { children?: ReactNode }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { timeZone } = useCompany();
  const { last, changed, queued } = useBackupStatus();
  const { progress, problem } = useBackupRun();
  const isBehind = !last || changed || queued;
  const added = useLiveQuery(['photo', 'timeEntry'], listAdded, isBehind && last ? last.at : null);

  const what =
    added?.map(countText).join(', ') || t(last ? 'backup.status.edits' : 'backup.status.everything');
  const upToDate = last?.leftOut
    ? t('backup.status.leftOut', { count: last.leftOut })
    : t('backup.status.upToDate');
  const isOnPhoneOnly = last?.placeKind === 'phone';
  const isSafe = last && !isOnPhoneOnly && !problem;
  return (
    <View>
      <Row
        icon={isSafe ? 'cloud-done-outline' : 'cloud-offline-outline'}
        tone={isSafe ? 'go' : 'wait'}
        label={
          last
            ? t('backup.status.last', { date: format.dayAndTime(last.at, timeZone) })
            : t('backup.status.never')
        }
        detail={isBehind ? t('backup.status.waiting', { what }) : upToDate}
      />
      {progress && <FileProgress label={t('backup.backingUp')} progress={progress} />}
      {problem || isOnPhoneOnly || children ? (
        <View className="gap-3 pb-4">
          {problem && <ProblemNotice problem={problem} />}
          {isOnPhoneOnly && (
            <Notice
              icon="phone-portrait-outline"
              title={t('backup.place.phoneOnly')}
              message={t('backup.place.phoneOnlyAdvice')}
            />
          )}
          {children}
        </View>
      ) : null}
    </View>
  );
}
