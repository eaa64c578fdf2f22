export interface KeyPress {
  /** The physical key, whatever the layout. */
  code: string;
  stampMs: number;
}

export interface HardwareKeyboard {
  isLikely(): boolean;
  /** Takes these keys from the rest of the app, and drops their repeats, until the returned function is called. */
  capture(codes: readonly string[], onPress: (press: KeyPress) => void): () => void;
}
