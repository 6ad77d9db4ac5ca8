import { fileNamePart } from '../../text';
import { isOneDay, type Facts } from '../facts';
import type { Wording } from '../wording';

export function titleOf({ change, template }: Facts, { say }: Wording): string {
  return change ? say('change.title', { number: change.number }) : say(`template.${template}`);
}

/** It names the audience, so that the wrong file is not sent by mistake. */
export function fileNameOf(facts: Facts, wording: Wording): string {
  const { job, template, audience, range, change } = facts;
  const reader = change ? titleOf(facts, wording) : wording.say(`audience.${audience}`);
  const dates = isOneDay(facts) ? range.end : `${range.start}_${range.end}`;
  return [job.name, wording.say(`template.${template}`), reader, dates]
    .map((part) => fileNamePart(part, 40))
    .join(' - ');
}
