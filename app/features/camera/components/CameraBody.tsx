import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCompany } from '@/context/CompanyContext';
import type { ShutterMoment } from '@/domain/photos/filing';
import { showFailure, tell } from '@/store/dialogs';
import { useLiveLocation } from '@/store/liveLocation';
import { explainNoFix } from '@/utils/locationWords';
import { takeShot } from '../services/takeShot';
import type { CameraAccess } from '../useCameraAccess';
import { useCaptures } from '../useCaptures';
import { useShotTags } from '../useShotTags';
import { CameraTrouble } from './CameraTrouble';
import { ShutterRow } from './ShutterRow';
import { TagChips } from './TagChips';
import { Viewfinder } from './Viewfinder';

interface CameraBodyProps {
  access: CameraAccess;
  moment: ShutterMoment;
}

export function CameraBody({ access: { state, request, recheck }, moment }: CameraBodyProps) {
  const { t } = useTranslation();
  const { timeZone } = useCompany();
  const isFocused = useIsFocused();
  const captures = useCaptures(isFocused);
  const jobId = moment.banner.job.id;
  const tags = useShotTags(jobId);
  const [isBroken, setIsBroken] = useState(false);
  if (isBroken && !isFocused) setIsBroken(false);

  const fail = useCallback(() => {
    setIsBroken(true);
    void recheck();
  }, [recheck]);

  async function shoot() {
    const result = await takeShot(
      moment,
      { category: tags.category, area: tags.area, timeZone },
      captures.take(),
    );
    if (result.ok) return;
    void recheck();
    await tell({
      tone: 'stop',
      title: t(`camera.${result.refusal.kind}.title`),
      message: t(`camera.${result.refusal.kind}.message`),
    });
  }

  async function startCamera() {
    const { granted } = await request();
    setIsBroken(false);
    if (granted && useLiveLocation.getState().access === 'unasked') await explainNoFix();
  }

  if (!state) return null;
  if (state !== 'granted' || isBroken) {
    return (
      <CameraTrouble
        trouble={state === 'granted' ? 'broken' : state}
        onRetry={() => startCamera().catch(showFailure)}
      />
    );
  }

  return (
    <>
      <View className="flex-1">
        {captures.needsCamera && <Viewfinder onReady={captures.attach} onFail={fail} />}
      </View>
      <TagChips jobId={jobId} tags={tags} />
      <ShutterRow onShoot={() => shoot().catch(showFailure)} />
    </>
  );
}
