// Class names are spelled out because Tailwind finds them by reading the source.
export const tones = {
  neutral: { color: 'muted', soft: 'bg-field', icon: 'information-circle' },
  accent: { color: 'accent', soft: 'bg-accent-soft', icon: 'information-circle' },
  go: { color: 'go', soft: 'bg-go-soft', icon: 'checkmark-circle' },
  wait: { color: 'wait', soft: 'bg-wait-soft', icon: 'warning' },
  stop: { color: 'stop', soft: 'bg-stop-soft', icon: 'alert-circle' },
} as const;

export type Tone = keyof typeof tones;
