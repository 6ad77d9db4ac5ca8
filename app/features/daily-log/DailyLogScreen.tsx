import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { JobPickerSheet } from '@/components/JobPickerSheet';
import { Screen } from '@/components/Screen';
import type { ScreenProps } from '@/types/routes';
import { LogFeed } from './components/LogFeed';

export function DailyLogScreen({ navigation }: ScreenProps<'DailyLog'>) {
  const { t } = useTranslation();
  const [pickingJob, setPickingJob] = useState(false);
  return (
    <Screen
      title={t('dailyLog.title')}
      scrolls={false}
      footer={
        <Button icon="create-outline" label={t('dailyLog.addNote')} onPress={() => setPickingJob(true)} />
      }
    >
      <LogFeed />
      {pickingJob && (
        <JobPickerSheet
          onPick={(job) => navigation.navigate('NoteEdit', { jobId: job.id })}
          onClose={() => setPickingJob(false)}
        />
      )}
    </Screen>
  );
}
