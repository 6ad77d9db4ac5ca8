import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Header } from '@/components/Header';
import { MissingRecord } from '@/components/MissingRecord';
import { JobContext } from '@/context/JobContext';
import { findJob } from '@/database/jobs';
import { JobLogTab } from '@/features/daily-log/JobLogTab';
import { JobPhotosTab } from '@/features/photos/JobPhotosTab';
import { JobReportsTab } from '@/features/reports/JobReportsTab';
import { JobTimeTab } from '@/features/timesheet/JobTimeTab';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import type { ScreenProps } from '@/types/routes';
import type { JobTabRoutes } from '@/types/routes/core';
import { tabNavigatorProps } from './TabBar';

const Tabs = createBottomTabNavigator<JobTabRoutes>();

export function JobTabs({ route, navigation }: ScreenProps<'JobDetail'>) {
  const { t } = useTranslation();
  const { jobId } = route.params;
  const job = useLiveQuery(['job', 'photo'], findJob, jobId);
  if (!job) return <MissingRecord record={job} />;

  return (
    <View className="flex-1 bg-page">
      <Header
        title={job.name}
        subtitle={job.status === 'archived' ? t('jobs.archived') : job.address}
        right={
          <IconButton
            icon="create-outline"
            label={t('jobs.edit')}
            onPress={() => navigation.navigate('JobEdit', { jobId })}
          />
        }
      />
      <JobContext value={job}>
        <Tabs.Navigator key={jobId} {...tabNavigatorProps} backBehavior="none">
          <Tabs.Screen name="JobPhotos" component={JobPhotosTab} />
          <Tabs.Screen name="JobTime" component={JobTimeTab} />
          <Tabs.Screen name="JobReports" component={JobReportsTab} />
          <Tabs.Screen name="JobLog" component={JobLogTab} />
        </Tabs.Navigator>
      </JobContext>
    </View>
  );
}
