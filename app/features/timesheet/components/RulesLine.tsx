import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { presetMatching } from '@/domain/payroll/presets';
import type { RuleHistory } from '@/domain/payroll/schedule';
import { inOneLine } from '@/domain/payroll/wording';
import { usePayWording } from '../usePayWording';

/** Names the rules in force in a period, and leads to their settings. */
export function RulesLine({ rules }: { rules: RuleHistory }) {
  const { t } = useTranslation();
  const words = usePayWording();
  const navigation = useNavigation();
  const lines = rules.map((inForce, index) => {
    const preset = presetMatching(inForce);
    return inOneLine([
      index > 0 && words.appliesFrom(inForce.effectiveFrom),
      preset && preset !== 'standard' && t(`timesheet.rules.preset.${preset}`),
      ...words.overtimeRules(inForce),
    ]);
  });

  return (
    <Tappable
      label={t('common.labeledValue', { label: t('timesheet.rules.title'), value: lines.join('. ') })}
      onPress={() => navigation.navigate('PayRules')}
      className="flex-row items-center gap-2 rounded-xl border border-hairline px-3 py-2"
    >
      <Icon name="options-outline" size={20} color="muted" />
      <Text variant="small" color="muted" className="flex-1">
        {lines.join('\n')}
      </Text>
      <Icon name="chevron-forward" size={18} color="muted" />
    </Tappable>
  );
}
