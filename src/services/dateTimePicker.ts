export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** Epoch milliseconds. The picker changes the part that `mode` names and keeps the rest. */
  value: number;
  label: string;
  onChange(value: number): void;
}
