import { untickAll, useTickedIds } from '../ticks';
import type { RosterPerson } from '../types';
import { usePunching } from '../usePunching';
import { PunchButtons } from './PunchButtons';
import { UndoBar } from './UndoBar';

interface PunchPanelProps {
  roster: RosterPerson[];
  jobId: string | undefined;
  isInside: boolean;
  now: number;
}

/** Holds a punch's progress apart from the crew list, so that a tap shows at once. */
export function PunchPanel({ roster, ...situation }: PunchPanelProps) {
  // Unticking after each punch is also what keeps a double tap from clocking in and then out.
  const { latest, punch, undo } = usePunching(situation.jobId, untickAll);
  const tickedIds = useTickedIds();
  const ticked = roster.filter(({ id }) => tickedIds.has(id));
  const crewIds = ticked.map(({ id }) => id);
  return (
    <>
      {latest && <UndoBar punched={latest} onUndo={() => undo(latest)} />}
      <PunchButtons
        {...situation}
        ticked={ticked}
        busy={punch.busy}
        onPunch={(kind) => punch.run(kind, crewIds)}
      />
    </>
  );
}
