import { groupBy } from '@/domain/collections';
import { LIMITS } from '@/domain/limits';
import { i18n } from '@/locales/i18n';
import { confirm, tell } from '@/store/dialogs';
import { explainNoFix } from '@/utils/locationWords';
import type { HeldBack, PunchRefusal } from './services/punch';

const { t } = i18n;

export function explainRefusal(refusal: PunchRefusal): Promise<void> {
  if (refusal.kind === 'noFix') return explainNoFix();
  return tell({
    tone: 'stop',
    icon: 'location',
    title: t(`clock.refused.${refusal.kind}.title`, { replace: refusal }),
    message: t(`clock.refused.${refusal.kind}.message`),
  });
}

/** Says who was left out and why. Gives the people whom the user then wants switched to this job. */
export async function explainHeldBack(heldBack: HeldBack[]): Promise<string[]> {
  let switching: string[] = [];
  for (const [reason, people] of groupBy(heldBack, (person) => person.reason)) {
    const text = {
      tone: 'wait',
      title: t(`clock.held.${reason}.title`),
      message: t(`clock.held.${reason}.message`, { days: LIMITS.entryDays }),
      details: people.map(({ name, jobName }) =>
        jobName ? t('clock.personAtJob', { name, job: jobName }) : name,
      ),
    } as const;
    if (reason !== 'onAnotherJob') await tell(text);
    else if (await confirm(text, t('clock.action.switchJob'))) switching = people.map(({ crewId }) => crewId);
  }
  return switching;
}

export function namesText([first, second, ...others]: string[]): string {
  if (others.length > 0) return t('clock.nameAndOthers', { first, count: others.length + 1 });
  return second ? t('clock.twoNames', { first, second }) : (first ?? '');
}
