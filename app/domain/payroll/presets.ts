import { DEFAULT_RULES, type PayRules } from '../records/pay';

const PRESET_FIELDS = [
  'overtimeDailyHours',
  'overtimeWeeklyHours',
  'doubleTimeDailyHours',
  'seventhDay',
  'paidBreakMinutes',
] as const;

export type Preset = Pick<PayRules, (typeof PRESET_FIELDS)[number]>;

const standard: Preset = DEFAULT_RULES;

/** Presets only fill in the numbers. They are not advice. */
export const PRESETS = {
  standard,
  usFederal: { ...standard, overtimeDailyHours: null, paidBreakMinutes: 20 },
  california: { ...standard, doubleTimeDailyHours: 12, seventhDay: true, paidBreakMinutes: 20 },
  alaska: { ...standard, paidBreakMinutes: 20 },
  alberta: { ...standard, overtimeWeeklyHours: 44 },
  britishColumbia: { ...standard, doubleTimeDailyHours: 12 },
} satisfies Record<string, Preset>;

type PresetName = keyof typeof PRESETS;

export const PRESET_NAMES = Object.keys(PRESETS) as PresetName[];

export function presetMatching(rules: Preset): PresetName | undefined {
  return PRESET_NAMES.find((name) => PRESET_FIELDS.every((field) => PRESETS[name][field] === rules[field]));
}
