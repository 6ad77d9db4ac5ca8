import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { hasJobs } from '@/database/backup';
import { DAY_MS } from '@/domain/calendar';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useNow } from '@/hooks/useNow';
import { useBackupStatus } from '../backupStatus';

const REMIND_AFTER_DAYS = 3;

function Reminder({ days }: { days: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnPhoneOnly = useBackupStatus(({ last }) => last?.placeKind === 'phone');
  if (!useLiveQuery(['job'], hasJobs)) return null;
  return (
    <Notice
      icon="cloud-offline-outline"
      title={isOnPhoneOnly ? t('backup.reminder.phoneOnly') : t('backup.reminder.title', { days })}
      message={t('backup.reminder.message')}
      action={{ label: t('backup.reminder.action'), onPress: () => navigation.navigate('Backup') }}
    />
  );
}

export function BackupReminder() {
  const now = useNow();
  const atRiskSince = useBackupStatus((status) => status.atRiskSince);
  const days = Math.floor((now - (atRiskSince ?? now)) / DAY_MS);
  return days >= REMIND_AFTER_DAYS ? <Reminder days={days} /> : null;
}
