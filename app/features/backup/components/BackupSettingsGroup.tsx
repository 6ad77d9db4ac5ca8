import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '@/components/Rows';
import { BackUpButton } from './BackUpButton';
import { BackupSummary } from './BackupSummary';

export function BackupSettingsGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup title={t('backup.title')}>
      <BackupSummary>
        <BackUpButton variant="secondary" />
      </BackupSummary>
      <Row icon="time-outline" label={t('backup.screenRow')} onPress={() => navigation.navigate('Backup')} />
    </RowGroup>
  );
}
