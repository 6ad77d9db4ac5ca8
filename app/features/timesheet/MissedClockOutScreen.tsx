import { MissingRecord } from '@/components/MissingRecord';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import type { ScreenProps } from '@/types/routes';
import { CrewCorrectionForm } from './components/CrewCorrectionForm';
import { suggestCrewClockOut } from './services/crewCorrections';

export function MissedClockOutScreen({ route }: ScreenProps<'MissedClockOut'>) {
  const suggestion = useLiveQuery([], suggestCrewClockOut, route.params.entryId);
  return suggestion ? (
    <CrewCorrectionForm start={{ kind: 'clockOut', ...suggestion }} />
  ) : (
    <MissingRecord record={suggestion} />
  );
}
