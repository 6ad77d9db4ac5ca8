import type { RosterPerson } from '../types';
import { usePunching } from '../usePunching';
import { PunchButtons } from './PunchButtons';
import { UndoBar } from './UndoBar';

interface PunchPanelProps {
  ticked: RosterPerson[];
  jobId: string | undefined;
  isInside: boolean;
  now: number;
  onPunched(): void;
}

/** Holds a punch's progress apart from the crew list, so that a tap shows at once. */
export function PunchPanel({ onPunched, ...situation }: PunchPanelProps) {
  const { latest, punch, undo } = usePunching(situation.jobId, onPunched);
  const crewIds = situation.ticked.map(({ id }) => id);
  return (
    <>
      {latest && <UndoBar punched={latest} onUndo={() => undo(latest)} />}
      <PunchButtons {...situation} busy={punch.busy} onPunch={(kind) => punch.run(kind, crewIds)} />
    </>
  );
}
