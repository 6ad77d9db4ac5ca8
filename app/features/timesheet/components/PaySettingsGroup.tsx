import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '@/components/Rows';
import { listProviderSetups } from '@/database/payrollSetup';
import { getRuleHistory } from '@/database/payRules';
import { rulesOn } from '@/domain/payroll/schedule';
import { inOneLine } from '@/domain/payroll/wording';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import { usePayWording } from '../usePayWording';

export function PaySettingsGroup() {
  const { t } = useTranslation();
  const words = usePayWording();
  const navigation = useNavigation();
  const today = useToday();
  const history = useLiveQuery(['payRules'], getRuleHistory);
  const setups = useLiveQuery(['providerSetup'], listProviderSetups);
  const rules = history && rulesOn(history, today);
  const openRules = () => navigation.navigate('PayRules');

  return (
    <RowGroup title={t('timesheet.settings')}>
      <Row
        icon="options-outline"
        label={t('timesheet.rules.overtime')}
        detail={rules && inOneLine(words.overtimeRules(rules))}
        onPress={openRules}
      />
      <Row
        icon="calendar-outline"
        label={t('timesheet.period.label')}
        detail={rules && inOneLine(words.periodRules(rules))}
        onPress={openRules}
      />
      {setups?.map(({ provider }) => (
        <Row
          key={provider}
          icon="id-card-outline"
          label={t(`payroll.format.${provider}.name`)}
          detail={t('payroll.setup.subtitle')}
          onPress={() => navigation.navigate('ProviderSetup', { provider })}
        />
      ))}
      <Row
        icon="albums-outline"
        label={t('payroll.kept.title')}
        onPress={() => navigation.navigate('KeptExports')}
      />
    </RowGroup>
  );
}
