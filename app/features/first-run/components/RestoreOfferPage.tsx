import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ProblemNotice } from '@/features/backup/components/ProblemNotice';
import { RestorePointList } from '@/features/backup/components/RestorePointList';
import { WorkCard } from '@/features/backup/components/WorkCard';
import type { Action } from '@/types/controls';
import type { RestoreOffer } from '../useRestoreOffer';
import { WelcomePage } from './WelcomePage';

interface RestoreOfferPageProps extends Omit<ComponentProps<typeof WelcomePage>, 'footer'> {
  offer: RestoreOffer;
  /** The way on without restoring. */
  action: Action;
}

/** Shows the restore points, or its children while there are none. */
export function RestoreOfferPage({ offer, action, children, ...page }: RestoreOfferPageProps) {
  const { t } = useTranslation();
  const { found, hasPoints, restore, pick } = offer;

  if (restore.progress) {
    return (
      <WelcomePage {...page}>
        <WorkCard kind="restore" progress={restore.progress} onCancel={restore.cancel} />
      </WelcomePage>
    );
  }

  const footer = (
    <>
      <Button variant={hasPoints ? 'secondary' : 'primary'} {...action} />
      <Button
        variant="plain"
        label={t(hasPoints ? 'firstRun.otherFolder' : 'firstRun.haveBackup')}
        busy={pick.busy}
        onPress={pick.run}
      />
    </>
  );
  return (
    <WelcomePage {...page} footer={footer}>
      {found && hasPoints ? (
        <>
          {found.problem && <ProblemNotice problem={found.problem} />}
          <RestorePointList installs={found.installs} urgesLatest onRestore={restore.run} />
        </>
      ) : (
        children
      )}
    </WelcomePage>
  );
}
