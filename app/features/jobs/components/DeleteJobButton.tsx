import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { showToast } from '@/components/Toast';
import { hoursText } from '@/domain/payroll/hours';
import type { Job } from '@/domain/records/job';
import { useAction } from '@/hooks/useAction';
import { i18n } from '@/locales/i18n';
import { ask, tell } from '@/store/dialogs';
import { deleteJob, previewJobDelete } from '../services/deleteJob';
import { changeJob, type CrewOnTheClock } from '../services/saveJob';

const COUNTED = ['entries', 'notes', 'punchItems', 'changeOrders', 'reports'] as const;

type Losses = Extract<Awaited<ReturnType<typeof previewJobDelete>>, { ok: true }>['value'];

export function tellCrewOnTheClock({ names }: CrewOnTheClock): Promise<void> {
  return tell({
    tone: 'wait',
    title: i18n.t('jobs.onTheClock.title'),
    message: i18n.t('jobs.onTheClock.message'),
    details: names,
  });
}

function listLosses({ counts, hours }: Losses): string[] {
  return [
    ...(counts.photos > 0 ? [i18n.t('common.photoCount', { count: counts.photos })] : []),
    ...COUNTED.filter((kind) => counts[kind] > 0).map((kind) =>
      i18n.t(`jobs.remove.${kind}`, { count: counts[kind] }),
    ),
    ...hours.map(({ name, workedMinutes, overtimeMinutesOnOtherJobs: overtime }) =>
      i18n.t(overtime > 0 ? 'jobs.remove.hoursAndOvertime' : 'jobs.remove.hours', {
        name,
        hours: hoursText(workedMinutes),
        overtime: hoursText(overtime),
      }),
    ),
  ];
}

interface DeleteJobButtonProps {
  job: Job;
  beforeLeaving(): void;
}

export function DeleteJobButton({ job, beforeLeaving }: DeleteJobButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function askToDelete(losses: string[]) {
    const message = t(losses.length > 0 ? 'jobs.remove.message' : 'jobs.remove.messageWhenEmpty');
    return ask(
      {
        tone: 'stop',
        icon: 'trash',
        title: t('jobs.remove.title', { name: job.name }),
        message,
        details: losses,
      },
      [
        {
          label: t(job.status === 'active' ? 'jobs.remove.archive' : 'jobs.remove.keepArchived'),
          answer: 'archived',
        },
        { label: t('jobs.remove.confirm'), answer: 'deleted', variant: 'danger' },
        { label: t('common.cancel'), answer: undefined },
      ],
    );
  }

  const remove = useAction(async () => {
    const preview = await previewJobDelete(job.id);
    if (!preview.ok) return tellCrewOnTheClock(preview.refusal);
    const outcome = await askToDelete(listLosses(preview.value));
    if (!outcome) return;
    const result = await (outcome === 'deleted'
      ? deleteJob(job.id)
      : changeJob(job.id, { status: 'archived' }));
    if (!result.ok) return tellCrewOnTheClock(result.refusal);
    beforeLeaving();
    navigation.dispatch(StackActions.popToTop());
    showToast(t(`jobs.remove.${outcome}`));
  });

  return (
    <Button
      variant="danger"
      icon="trash-outline"
      label={t('jobs.remove.action')}
      busy={remove.busy}
      onPress={remove.run}
    />
  );
}
