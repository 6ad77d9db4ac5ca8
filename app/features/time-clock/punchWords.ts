import { groupBy } from '@/domain/collections';
import { LIMITS } from '@/domain/limits';
import { i18n } from '@/locales/i18n';
import { useCrewMode } from '@/store/crewMode';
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

/** Says who was left out and why. Gives whom the user then wants switched here, or an entry to close. */
export async function explainHeldBack(heldBack: HeldBack[]) {
  const wanted: { switching?: string[]; closing?: string } = {};
  for (const [reason, people] of groupBy(heldBack, (person) => person.reason)) {
    const text = {
      tone: 'wait',
      title: t(`clock.held.${reason}.title`),
      message: t(`clock.held.${reason}.message`, { days: LIMITS.entryDays }),
      details: people.map(({ name, jobName }) =>
        jobName ? t('clock.personAtJob', { name, job: jobName }) : name,
      ),
    } as const;
    if (reason === 'onAnotherJob') {
      if (await confirm(text, t('clock.action.switchJob')))
        wanted.switching = people.map(({ crewId }) => crewId);
    } else if (reason !== 'missedClockOut') {
      await tell(text);
    } else if (useCrewMode.getState().on) {
      await tell({ ...text, message: t('clock.held.missedClockOut.forCrew') });
    } else if (await confirm(text, t('clock.setClockOut'))) {
      wanted.closing = people[0]?.openEntryId;
    }
  }
  return wanted;
}

export function namesText([first, second, ...others]: string[]): string {
  if (others.length > 0) return t('clock.nameAndOthers', { first, count: others.length + 1 });
  return second ? t('clock.twoNames', { first, second }) : (first ?? '');
}
