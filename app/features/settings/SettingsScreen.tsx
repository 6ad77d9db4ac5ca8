import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '@/components/Rows';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useCompany } from '@/context/CompanyContext';
import { LANGUAGES } from '@/domain/records/language';
import { BackupSettingsGroup } from '@/features/backup/components/BackupSettingsGroup';
import { SubscriptionRow } from '@/features/subscription/components/SubscriptionRow';
import { useCrewModeSwitch } from '@/features/time-clock/useCrewModeSwitch';
import { PaySettingsGroup } from '@/features/timesheet/components/PaySettingsGroup';
import { usePreferences } from '@/store/preferences';
import { ChoiceRow } from './components/ChoiceRow';
import { TimeZoneRow } from './components/TimeZoneRow';

const THEMES = ['system', 'light', 'dark'] as const;
const LANGUAGE_CHOICES = ['system', ...LANGUAGES] as const;

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const company = useCompany();
  const preferences = usePreferences();
  const crewMode = useCrewModeSwitch();

  return (
    <Screen title={t('common.tabs.Settings')} left={null}>
      <RowGroup title={t('settings.company.title')}>
        <Row
          icon="business-outline"
          label={t('settings.company.row')}
          detail={company.name}
          onPress={() => navigation.navigate('CompanyEdit')}
        />
        <TimeZoneRow />
        <SubscriptionRow />
      </RowGroup>
      <PaySettingsGroup />
      <BackupSettingsGroup />
      <RowGroup title={t('settings.thisPhone')}>
        <Row
          icon="lock-closed-outline"
          label={t('clock.crewMode.title')}
          detail={t('clock.crewMode.summary')}
          onPress={crewMode.enter}
        />
        <ChoiceRow
          icon="contrast-outline"
          label={t('settings.theme.label')}
          options={THEMES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
          value={preferences.theme}
          onChange={(theme) => usePreferences.setState({ theme })}
        />
        <ChoiceRow
          icon="language-outline"
          label={t('settings.language.label')}
          options={LANGUAGE_CHOICES.map((value) => ({ value, label: t(`settings.language.${value}`) }))}
          value={preferences.language}
          onChange={(language) => usePreferences.setState({ language })}
        />
      </RowGroup>
      <RowGroup title={t('settings.about')}>
        <Row
          icon="shield-checkmark-outline"
          label={t('settings.privacy')}
          detail={t('settings.privacyDetail')}
        />
        <Row
          icon="information-circle-outline"
          label={t('settings.disclaimer')}
          detail={t('common.disclaimer')}
        />
      </RowGroup>
      <Text variant="caption" color="muted" className="text-center">
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
