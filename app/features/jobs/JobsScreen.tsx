import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { BackupReminder } from '@/features/backup/components/BackupReminder';

export function JobsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.Jobs')} left={null}>
      <BackupReminder />
    </Screen>
  );
}
