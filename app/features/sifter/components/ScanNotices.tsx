import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { photoLibrary } from '@/device/photoLibrary';
import { system } from '@/device/system';
import type { FoundPhoto } from '../types';
import type { Scan } from '../useScan';

interface ScanNoticesProps {
  scan: Scan;
  /** Those still on offer. */
  photos: FoundPhoto[];
}

/** Says where the scan stands, and accounts for every photo that it does not offer. */
export function ScanNotices({ scan, photos }: ScanNoticesProps) {
  const { t } = useTranslation();
  const source = photoLibrary.isCameraRoll ? 'cameraRoll' : 'pickedFiles';

  if (scan.refused) {
    return (
      <EmptyState
        icon="lock-closed-outline"
        tone="wait"
        title={t('sifter.denied.title')}
        message={t('sifter.denied.message')}
        action={
          system.openSettings ? { label: t('common.openSettings'), onPress: system.openSettings } : undefined
        }
      />
    );
  }
  if (!scan.findings)
    return (
      <EmptyState icon="images-outline" title={t('sifter.intro')} message={t(`sifter.${source}.intro`)} />
    );

  const { checked, total, leftOut } = scan.findings;
  const skipped = (['alreadyFiled', 'elsewhere'] as const)
    .filter((reason) => leftOut[reason] > 0)
    .map((reason) => t(`sifter.leftOut.${reason}`, { count: leftOut[reason] }));
  const ending = scan.findings.photos.length > 0 ? 'allFiled' : 'nothingFound';
  return (
    <>
      {scan.limited && (
        <Notice
          tone="neutral"
          message={t(`sifter.${source}.limited`)}
          action={{ label: t(`sifter.${source}.choose`), onPress: scan.choosePhotos }}
        />
      )}
      {leftOut.otherDates > 0 && (
        <Notice
          message={t('sifter.leftOut.otherDates', { count: leftOut.otherDates })}
          action={{ label: t('sifter.useAnyDate'), onPress: () => scan.changeRange(null) }}
        />
      )}
      {scan.phase === 'stopped' && (
        <Notice
          message={t('sifter.stopped', { checked, total })}
          action={{ label: t('sifter.scanAgain'), onPress: () => scan.changeRange(scan.range) }}
        />
      )}
      {skipped.length > 0 && (
        <Text variant="small" color="muted">
          {skipped.join(' ')}
        </Text>
      )}
      {scan.phase === 'finished' && photos.length === 0 && (
        <EmptyState
          icon={ending === 'allFiled' ? 'checkmark-done-outline' : 'search-outline'}
          tone={ending === 'allFiled' ? 'go' : 'neutral'}
          title={t(`sifter.${ending}`)}
          message={t('sifter.findMore')}
        />
      )}
    </>
  );
}
