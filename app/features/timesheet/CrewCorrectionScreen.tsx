import type { ScreenProps } from '@/types/routes';
import { CrewCorrectionForm } from './components/CrewCorrectionForm';

export function CrewCorrectionScreen({ route: { params } }: ScreenProps<'CrewCorrection'>) {
  return <CrewCorrectionForm start={{ kind: 'shift', day: params.day, jobId: params.jobId }} />;
}
