/**
 * Each status color has three steps: the bare name for text and icons, `-fill` behind white text,
 * and `-soft` behind text of the bare color. All of those pairs reach a contrast of 4.5:1.
 */
const light = {
  page: '#F9FAFB',
  card: '#FFFFFF',
  field: '#F3F4F6',
  hairline: '#E5E7EB',
  ink: '#111827',
  muted: '#5B6472',
  white: '#FFFFFF',
  accent: '#1D4ED8',
  'accent-fill': '#2563EB',
  'accent-soft': '#DBEAFE',
  go: '#047857',
  'go-fill': '#047857',
  'go-soft': '#D1FAE5',
  wait: '#92400E',
  'wait-fill': '#B45309',
  'wait-soft': '#FEF3C7',
  stop: '#B91C1C',
  'stop-fill': '#DC2626',
  'stop-soft': '#FEE2E2',
  'wash-top': '#EEF2FF',
  'wash-bottom': '#E0E7FF',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  ...light,
  page: '#111827',
  card: '#1F2937',
  field: '#374151',
  hairline: '#374151',
  ink: '#FFFFFF',
  muted: '#B0B7C3',
  accent: '#7CB6FB',
  'accent-soft': '#172554',
  go: '#34D399',
  'go-soft': '#064E3B',
  wait: '#FBBF24',
  'wait-soft': '#451A03',
  stop: '#FCA5A5',
  'stop-soft': '#450A0A',
  'wash-top': '#1E293B',
  'wash-bottom': '#0F172A',
};

export const palettes = { light, dark };
