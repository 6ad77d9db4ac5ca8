import { useLanguage } from '@/hooks/useFormat';
import { useLiveLocation } from '@/store/liveLocation';
import { describeNoFix } from '@/utils/locationWords';
import { Notice } from './Notice';

/** Says why there is no usable fix, and shows nothing when there is one. Its screen does the watching. */
export function LocationNotice() {
  const language = useLanguage();
  const live = useLiveLocation();
  if (live.usableFix || !live.access) return null;
  return (
    <Notice
      key={language}
      tone={live.access === 'unasked' ? 'accent' : 'wait'}
      icon="location"
      {...describeNoFix(live)}
    />
  );
}
