import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { ProblemNotice } from '@/features/backup/components/ProblemNotice';
import type { FoundPoints } from '@/features/backup/services/folders';
import { CompanySetup } from './components/CompanySetup';
import { RestoreOfferPage } from './components/RestoreOfferPage';
import { useRestoreOffer } from './useRestoreOffer';

function Guidance({ found }: { found?: FoundPoints }) {
  const { t } = useTranslation();
  if (!found) return <Notice tone="neutral" icon="search" message={t('firstRun.looking')} />;
  if (!found.problem) return <Notice tone="neutral" icon="cloud-outline" message={t('firstRun.noneYet')} />;
  if (found.problem !== 'unset') return <ProblemNotice problem={found.problem} />;
  const message = `${t('backup.problem.off.message')} ${t('firstRun.chooseLater')}`;
  return <Notice tone="neutral" icon="cloud-offline-outline" message={message} />;
}

export function FirstRunScreen() {
  const { t } = useTranslation();
  const offer = useRestoreOffer();
  const [isSettingUp, setSettingUp] = useState(false);
  const goBack = useCallback(() => setSettingUp(false), []);
  const { found, hasPoints } = offer;

  return (
    <>
      {!isSettingUp && (
        <RestoreOfferPage
          offer={offer}
          compact={hasPoints}
          title={t(hasPoints ? 'firstRun.found' : 'common.appName')}
          message={t(hasPoints ? 'firstRun.foundLine' : 'firstRun.tagline')}
          action={{
            label: t(hasPoints ? 'firstRun.startFresh' : 'common.continue'),
            onPress: () => setSettingUp(true),
          }}
        >
          <Guidance found={found} />
        </RestoreOfferPage>
      )}
      <CompanySetup shown={isSettingUp} onBack={goBack} />
    </>
  );
}
