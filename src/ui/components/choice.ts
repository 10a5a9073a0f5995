export interface Option<Value> {
  value: Value;
  label: string;
  /** The name for screen readers, where the label is an abbreviation. */
  spoken?: string;
  detail?: string;
  dot?: string;
}

/** The props of every control that picks one of several values. */
export interface ChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}
