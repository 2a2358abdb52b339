/** The picker is shown while it is mounted. All values are timestamps in milliseconds. */
export type DateTimePickerProps = {
  mode: "date" | "time";
  label: string;
  value: number;
  maxValue?: number;
  accentColor: string;
  onChange(value: number): void;
  /** Called when the picker has finished and should be unmounted. */
  onClose(): void;
};
