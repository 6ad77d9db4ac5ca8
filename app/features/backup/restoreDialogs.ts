import { places } from '@/device/places';
import type { Place } from '@/device/places.types';
import { splitPath, type Step } from '@/domain/backup/folder';
import type { RestorePoint } from '@/domain/backup/reader';
import { i18n } from '@/locales/i18n';
import { confirm, tell } from '@/store/dialogs';
import { findPointsIn } from './services/folders';
import { restorePoint, undoRestore, type RestoreQuestions, type RestoreResult } from './services/restore';
import type { SetAside } from './services/setAside';
import { countText, currentFormat, problemText, whenText } from './wording';

const MOST_NAMED = 3;

const andMore = ({ length }: unknown[]) =>
  length > MOST_NAMED ? [i18n.t('backup.restore.more', { count: length - MOST_NAMED })] : [];

function questionsAbout(target: RestorePoint | SetAside): RestoreQuestions {
  return {
    acceptLosses({ counts, jobNames }) {
      const jobs = [...jobNames.slice(0, MOST_NAMED), ...andMore(jobNames)].join(', ');
      return confirm(
        {
          tone: 'wait',
          title: i18n.t('backup.restore.confirmTitle', { date: whenText(target) }),
          message: i18n.t(counts.length > 0 ? 'backup.restore.losesRecords' : 'backup.restore.losesEdits'),
          details: counts.map((lost) =>
            lost.table === 'job' ? `${countText(lost)}: ${jobs}` : countText(lost),
          ),
        },
        i18n.t('backup.points.restore'),
      );
    },

    async acceptBadFiles(bad, findPhoto) {
      const names = [];
      for (const { table, id, path } of bad.slice(0, MOST_NAMED)) {
        const photo = table === 'photo' && (await findPhoto(id));
        if (photo)
          names.push(
            i18n.t('backup.restore.badPhoto', {
              job: photo.jobName,
              date: currentFormat().day(photo.takenOn),
            }),
          );
        else names.push(table === 'company' ? i18n.t('backup.restore.badLogo') : splitPath(path).name);
      }
      return confirm(
        {
          tone: 'wait',
          title: i18n.t('backup.restore.someBad', { count: bad.length }),
          message: i18n.t('backup.restore.someBadAdvice'),
          details: [...names, ...andMore(bad)],
        },
        i18n.t('backup.restore.restoreRest'),
      );
    },
  };
}

function namingDamage(result: RestoreResult): RestoreResult {
  if (!result.ok && result.refusal.kind === 'damaged') {
    void tell({
      tone: 'stop',
      title: i18n.t('backup.restore.damagedTitle'),
      message: i18n.t('backup.restore.damagedAdvice'),
      details: [i18n.t(`backup.restore.damage.${result.refusal.part}`)],
    });
  }
  return result;
}

export async function restoreAsking({ folder }: Place, point: RestorePoint, step: Step) {
  await step(0, 0);
  return namingDamage(await restorePoint(folder, point, questionsAbout(point), step));
}

export async function undoAsking(entry: SetAside, step: Step) {
  await step(0, 0);
  return namingDamage(await undoRestore(entry, questionsAbout(entry), step));
}

/** Lets the user pick a folder to restore from. Null, with a word on why, unless it holds a restore point. */
export async function pickBackup() {
  const place = await places.pick();
  if (!place) return null;
  const found = await findPointsIn(place);
  if (found.installs.length > 0) return { ...found, place };
  const none = {
    title: i18n.t('backup.points.noneInFolder'),
    message: i18n.t('backup.points.noneInFolderAdvice'),
  };
  void tell({ tone: 'wait', ...(found.problem ? problemText(found.problem) : none) });
  return null;
}
