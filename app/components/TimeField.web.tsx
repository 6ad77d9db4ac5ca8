import { INPUT_TEXT, Labeled } from './Field';
import type { TimeFieldProps } from './TimeField.types';

export function TimeField({ label, value, onChange, error }: TimeFieldProps) {
  return (
    <Labeled label={label} error={error}>
      <input
        type="time"
        aria-label={label}
        value={value}
        onChange={({ target }) => target.value && onChange(target.value)}
        className={`min-h-12 w-full rounded-xl border bg-field px-3 text-ink ${error ? 'border-stop' : 'border-hairline'}`}
        style={INPUT_TEXT}
      />
    </Labeled>
  );
}
