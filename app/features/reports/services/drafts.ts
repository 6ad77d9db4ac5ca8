import { inTransaction } from '@/database/connection';
import { getDraft, putDraft } from '@/database/reportDrafts';
import type { ChangeOrder } from '@/domain/records/jobNotes';
import type { ReportChoice, ReportDraft, ReportPicks, WrittenText } from '@/domain/records/report';

function changeDraft(choice: ReportChoice, change: (draft: ReportDraft) => Partial<ReportDraft>) {
  return inTransaction(async (db) => {
    const draft = await getDraft(db, choice);
    await putDraft(db, { ...draft, ...change(draft) });
  });
}

/** A text that is the app's own again is no edit. */
export function saveText(choice: ReportChoice, text: string, basis: WrittenText): Promise<void> {
  return changeDraft(choice, () =>
    text === basis.text
      ? { textEdit: null, unsentSince: null }
      : { textEdit: { text, basis }, unsentSince: Date.now() },
  );
}

export function savePicks(choice: ReportChoice, changes: Partial<ReportPicks>): Promise<void> {
  return changeDraft(choice, ({ picks }) => ({ picks: { ...picks, ...changes } }));
}

export function setTicked(choice: ReportChoice, ids: readonly string[], ticked: boolean): Promise<void> {
  return changeDraft(choice, ({ picks }) => {
    const leftOut = new Set(picks.leftOutIds);
    ids.forEach((id) => (ticked ? leftOut.delete(id) : leftOut.add(id)));
    return { picks: { ...picks, leftOutIds: [...leftOut] } };
  });
}

/** Gives the choice that now presents this change order. A daily report moves to its day. */
export async function pickChangeOrder(
  choice: ReportChoice,
  { id, date }: ChangeOrder,
): Promise<ReportChoice> {
  const moved = choice.template === 'daily' ? { ...choice, rangeStart: date, rangeEnd: date } : choice;
  await savePicks(moved, { changeOrderId: id });
  return moved;
}
