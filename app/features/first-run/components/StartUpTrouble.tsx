import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { NewerDatabaseError } from '@/database/migrate';
import { isStorageFull } from '@/device/storageFull';
import { tabs } from '@/device/tabs';
import { ProblemNotice } from '@/features/backup/components/ProblemNotice';
import { useRestoreOffer } from '../useRestoreOffer';
import { RestoreOfferPage } from './RestoreOfferPage';
import { WelcomePage } from './WelcomePage';

function DamagedRecords({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  const offer = useRestoreOffer(onRetry);
  const { place, problem } = offer.found ?? {};
  return (
    <RestoreOfferPage
      compact
      offer={offer}
      title={t('firstRun.trouble.damaged.title')}
      message={t('firstRun.trouble.damaged.message')}
      action={{ label: t('common.tryAgain'), onPress: onRetry }}
    >
      {place && problem && <ProblemNotice problem={problem} />}
    </RestoreOfferPage>
  );
}

/** Why the database would not open. A restore is offered only where the records themselves may be at fault. */
export function StartUpTrouble({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const { t } = useTranslation();
  const page = (title: string, message: string, retry?: () => void) => (
    <WelcomePage
      compact
      title={title}
      message={message}
      footer={retry && <Button label={t('common.tryAgain')} onPress={retry} />}
    />
  );

  if (error instanceof NewerDatabaseError)
    return page(t('firstRun.trouble.newer.title'), t('firstRun.trouble.newer.message'));
  if (tabs?.isHeldByAnother(error))
    return page(t('firstRun.trouble.otherTab.title'), t('firstRun.trouble.otherTab.message'), tabs.reload);
  if (isStorageFull(error))
    return page(t('common.failure.fullTitle'), t('common.failure.fullMessage'), onRetry);
  return <DamagedRecords onRetry={onRetry} />;
}
