/** A button that a part draws in its own way. */
export interface Action {
  label: string;
  onPress: () => void;
  disabled?: boolean;
}
