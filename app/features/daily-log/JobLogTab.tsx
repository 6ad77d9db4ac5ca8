import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { useOpenJob } from '@/context/JobContext';
import { LogFeed } from './components/LogFeed';

export function JobLogTab() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const jobId = useOpenJob().id;
  return (
    <Screen
      scrolls={false}
      footer={
        <Button
          icon="create-outline"
          label={t('dailyLog.addNote')}
          onPress={() => navigation.navigate('NoteEdit', { jobId })}
        />
      }
    >
      <LogFeed jobId={jobId} />
    </Screen>
  );
}
