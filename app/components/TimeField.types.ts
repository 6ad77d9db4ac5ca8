export interface TimeFieldProps {
  label: string;
  /** A wall-clock time as `HH:mm`, of no day and no zone. */
  value: string;
  onChange(value: string): void;
  error?: string;
}
