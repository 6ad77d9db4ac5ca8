import * as z from 'zod/mini';
import { faultIn, PROVIDER_NEEDS, suggestWorker, type FieldRule } from '@/domain/payroll/providers';
import type { Provider, ProviderSetup } from '@/domain/records/pay';
import type { CrewMember } from '@/domain/records/time';
import { oneLine } from '@/domain/text';
import { i18n } from '@/locales/i18n';
import { typedInput } from '@/utils/inputs';

function inputFor(rule: FieldRule<string>, mayBeBlank: boolean) {
  return typedInput((typed, reject) => {
    // A phone's keyboard curls an apostrophe, and the provider's list has a straight one.
    const text = oneLine(typed).replace(/[‘’]/g, "'");
    if (!text) return mayBeBlank || rule.optional ? '' : reject(i18n.t('common.input.required'));
    const fault = faultIn(text, rule);
    return fault ? reject(i18n.t(`payroll.setup.fault.${fault}`, { ...rule })) : text;
  });
}

const fieldsFor = (rules: FieldRule<string>[], mayBeBlank: boolean) =>
  z.object(Object.fromEntries(rules.map((rule) => [rule.field, inputFor(rule, mayBeBlank)])));

/** A person may be left blank for now: the review brings them up once they have hours. */
export function setupForm(provider: Provider) {
  const { account, worker } = PROVIDER_NEEDS[provider];
  return z.object({ accountCodes: fieldsFor(account, false), workers: z.array(fieldsFor(worker, true)) });
}

function typedFields<Field extends string>(
  rules: FieldRule<Field>[],
  values: Partial<Record<Field, string>>,
) {
  return Object.fromEntries(rules.map(({ field }): [string, string] => [field, values[field] ?? '']));
}

export function typedSetup({ provider, accountCodes, workers }: ProviderSetup, crew: CrewMember[]) {
  const { account, worker } = PROVIDER_NEEDS[provider];
  return {
    accountCodes: typedFields(account, accountCodes),
    workers: crew.map(({ id, name }) => typedFields(worker, workers[id] ?? suggestWorker(name))),
  };
}
