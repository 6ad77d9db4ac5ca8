import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { BackupSettingsGroup } from '@/features/backup/components/BackupSettingsGroup';
import { PaySettingsGroup } from '@/features/timesheet/components/PaySettingsGroup';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.Settings')} left={null}>
      <PaySettingsGroup />
      <BackupSettingsGroup />
    </Screen>
  );
}
