/** A labelled callback that a component renders as a button or link. */
export interface Action {
  label: string;
  onPress(): void;
}
