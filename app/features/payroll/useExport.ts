import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/Toast';
import { useCompany } from '@/context/CompanyContext';
import { sharing } from '@/device/sharing';
import type { Day } from '@/domain/calendar';
import { usePayWording } from '@/features/timesheet/usePayWording';
import { useProGate } from '@/features/subscription/useProGate';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { ask, confirm, tell } from '@/store/dialogs';
import { exportPayroll } from './services/exportPayroll';
import type { ExportPlan } from './services/exportPlan';

/** From the Export button to the share sheet, by way of the Paywall and any questions. */
export function useExport(day: Day) {
  const { t } = useTranslation();
  const words = usePayWording();
  const { dayAndTime } = useFormat();
  const { timeZone } = useCompany();
  const navigation = useNavigation();
  const requirePro = useProGate();

  async function confirmRules({ rulesConfirmed, sheet }: ExportPlan): Promise<boolean> {
    if (rulesConfirmed) return true;
    const details = new Set(
      sheet.rules.flatMap((rules) => [...words.overtimeRules(rules), ...words.periodRules(rules)]),
    );
    const answer = await ask(
      {
        icon: 'options',
        title: t('payroll.rules.title'),
        message: t('payroll.rules.message'),
        details: [...details],
      },
      [
        { label: t('payroll.rules.confirm'), answer: 'export' },
        { label: t('payroll.rules.change'), answer: 'change' },
        { label: t('common.cancel'), answer: 'cancel', variant: 'plain' },
      ],
    );
    if (answer === 'change') navigation.navigate('PayRules');
    return answer === 'export';
  }

  async function confirmAgain({ wouldAddTo, format }: ExportPlan): Promise<boolean> {
    if (!wouldAddTo) return true;
    const provider = t(`payroll.format.${format}.name`);
    return confirm(
      {
        tone: 'wait',
        title: t('payroll.again.title', { provider }),
        message: t('payroll.again.message', { provider, when: dayAndTime(wouldAddTo.createdAt, timeZone) }),
      },
      t('payroll.again.confirm'),
    );
  }

  return useAction(async (plan: ExportPlan) => {
    if (!(await requirePro()) || !(await confirmRules(plan)) || !(await confirmAgain(plan))) return;
    const result = await exportPayroll(day, plan.format);
    if (!result.ok) return tell({ tone: 'wait', title: t('payroll.changedMeanwhile') });
    showToast(t('payroll.exported'));
    await sharing.share(result.value.filePath);
  });
}
