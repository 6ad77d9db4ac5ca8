import type { ReportAudience, ReportDraft, WrittenText } from '../records/report';
import { bodyText, labelsOf } from './body';
import { chooseContents, type ReportRecords } from './contents';
import { carryEdits } from './drafts/carryEdits';
import { gatherFacts } from './facts';
import { writeChangeOrder } from './voices/changeOrder';
import { writeForClient } from './voices/client';
import { writeForGc } from './voices/gc';
import { writeForInspector } from './voices/inspector';
import type { Writer } from './voices/voice';
import { wordingFor, type Say } from './wording';

const VOICES: Record<ReportAudience, Writer> = {
  client: writeForClient,
  gc: writeForGc,
  inspector: writeForInspector,
  changeOrder: writeChangeOrder,
};

/** From records to one audience's facts and text, with the user's ticks and edits. */
export function composeReport(draft: ReportDraft, records: ReportRecords, say: Say) {
  const { picks, textEdit, language, audience } = draft;
  const contents = chooseContents(draft, records, picks);
  const facts = gatherFacts(draft, records, contents);
  const wording = wordingFor(language, say, facts.range);
  const sections = VOICES[audience](facts, wording);
  const written: WrittenText = {
    text: bodyText(sections),
    photoIds: facts.photos.map(({ id }) => id),
    quotes: Object.fromEntries([
      ...facts.photos.filter(({ note }) => note).map(({ id, note }) => [id, note]),
      ...facts.notes.map(({ id, text }) => [id, text]),
    ]),
  };
  const privateIds = [
    ...records.photos.filter(({ isPrivate }) => isPrivate),
    ...records.notes.filter(({ kind }) => kind === 'private'),
  ].map(({ id }) => id);

  return {
    contents,
    facts,
    wording,
    written,
    labels: labelsOf(sections),
    body: carryEdits(textEdit ?? { text: written.text, basis: written }, written, privateIds),
  };
}

export type ComposedReport = ReturnType<typeof composeReport>;
