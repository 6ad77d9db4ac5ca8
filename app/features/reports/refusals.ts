import { database } from '@/database/connection';
import type { ReportChoice } from '@/domain/records/report';
import type { Obstacle } from '@/domain/reports/obstacles';
import { i18n } from '@/locales/i18n';
import { ask, confirm, tell } from '@/store/dialogs';
import type { BuildRefusal } from './services/buildDocument';
import { saveText, setTicked } from './services/drafts';
import { loadReport } from './services/loadReport';

export const obstacleWords = (obstacle: Obstacle) => ({
  title: i18n.t(`reports.obstacle.${obstacle.kind}.title`),
  message: i18n.t(`reports.obstacle.${obstacle.kind}.message`, { ...obstacle }),
});

/** Asks what becomes of edited lines whose records have changed. False when the user puts it off. */
export async function settleClashes(choice: ReportChoice): Promise<boolean> {
  const report = await loadReport(database(), choice);
  if (!report) return false;
  const { text, clashingLines, textKeepingClashes } = report.body;
  const settled = await ask<string | undefined>(
    {
      tone: 'wait',
      title: i18n.t('reports.clash.title'),
      message: i18n.t(textKeepingClashes === null ? 'reports.clash.private' : 'reports.clash.changed'),
      details: clashingLines,
    },
    [
      { label: i18n.t('reports.clash.update'), answer: text },
      ...(textKeepingClashes === null
        ? []
        : [{ label: i18n.t('reports.clash.keep'), answer: textKeepingClashes }]),
      { label: i18n.t('common.notNow'), answer: undefined },
    ],
  );
  if (settled !== undefined) await saveText(choice, settled, report.written);
  return settled !== undefined;
}

/** Puts a refusal into words. True when the user has put it right, and it is worth trying again. */
export async function talkOver(choice: ReportChoice, refusal: BuildRefusal): Promise<boolean> {
  switch (refusal.kind) {
    case 'canceled':
      return false;
    case 'clashingEdits':
      return settleClashes(choice);
    case 'unreadablePhotos': {
      const values = { count: refusal.ids.length, numbers: refusal.numbers };
      const goesOn = await confirm(
        {
          tone: 'wait',
          title: i18n.t('reports.unreadable.title', values),
          message: i18n.t('reports.unreadable.message', values),
        },
        i18n.t('reports.unreadable.leaveOut', values),
      );
      if (goesOn) await setTicked(choice, refusal.ids, false);
      return goesOn;
    }
    default:
      await tell({ tone: 'wait', ...obstacleWords(refusal) });
      return false;
  }
}
