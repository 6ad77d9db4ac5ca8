import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/Toast';
import { places } from '@/device/places';
import type { Place } from '@/device/places.types';
import type { Step } from '@/domain/backup/folder';
import { deleteInstall, type InstallPoints, type RestorePoint } from '@/domain/backup/reader';
import { sizeText } from '@/domain/backup/sizeText';
import { confirm, tell } from '@/store/dialogs';
import { useBackupRun } from './backupStatus';
import type { WorkKind } from './components/WorkCard';
import { pickBackup, restoreAsking, undoAsking } from './restoreDialogs';
import { insteadOfBackup } from './services/backUp';
import { copyEverything, findPoints, type FoundPoints } from './services/folders';
import { listSetAside, type SetAside } from './services/setAside';
import { useFolderAction } from './useFolderAction';
import { whenText } from './wording';

/** What the Backup screen lists, and its long jobs, of which one runs at a time. */
export function useBackupScreen() {
  const { t } = useTranslation();
  const [found, setFound] = useState<FoundPoints>();
  const [picked, setPicked] = useState<Awaited<ReturnType<typeof pickBackup>>>(null);
  const [setAside, setSetAside] = useState<SetAside[]>([]);
  const [kind, setKind] = useState<WorkKind>('restore');
  const [looks, setLooks] = useState(0);
  const runState = useBackupRun(({ progress, problem }) => (progress ? 'running' : problem));
  const lookAgain = () => setLooks((count) => count + 1);

  useEffect(() => {
    let wanted = true;
    void findPoints().then((points) => wanted && setFound(points));
    void listSetAside().then((entries) => wanted && setSetAside(entries));
    return () => {
      wanted = false;
    };
  }, [runState, looks]);

  const work = useFolderAction(async (step, started: WorkKind, job: (step: Step) => Promise<void>) => {
    setKind(started);
    await job(step).finally(lookAgain);
  });

  const undo = (entry: SetAside) =>
    work.run('restore', async (step) => {
      if ((await undoAsking(entry, step)).ok) showToast(t('backup.undo.done'));
    });

  const restore = (place: Place, point: RestorePoint) =>
    work.run('restore', async (step) => {
      setPicked(null);
      if ((await restoreAsking(place, point, step)).ok) showToast(t('backup.restore.done'));
    });

  const remove = ({ folder }: Place, points: InstallPoints) =>
    work.run('delete', async (step) => {
      const [latest] = points;
      const message = t('backup.points.deleteMessage', {
        count: points.length,
        company: latest.company,
        date: whenText(latest),
        size: sizeText(latest.folderBytes),
      });
      if (await confirm({ tone: 'stop', title: t('backup.points.deleteTitle'), message }, t('common.delete')))
        await insteadOfBackup(() => deleteInstall(folder, latest.install, step));
    });

  const copy = () =>
    work.run('copy', async (step) => {
      const place = await places.pick();
      if (!place) return;
      const { folderName, leftOut } = await copyEverything(place.folder, step);
      void tell({
        tone: 'go',
        title: t('backup.move.writtenTitle'),
        message: t('backup.move.written', { folderName }),
        details: leftOut > 0 ? [t('backup.status.leftOut', { count: leftOut })] : [],
      });
    });

  return {
    found,
    setAside,
    picked,
    work: work.progress && { kind, progress: work.progress, cancel: work.cancel },
    lookAgain,
    undo,
    restore,
    remove,
    copy,
    pick: () => work.run('restore', async () => setPicked(await pickBackup())),
    closePicked: () => setPicked(null),
  };
}
