import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type Routes = {
  Home: undefined;
  /** From a link, the tempo is whatever text it held. */
  Practice: { pieceId: string; bpm?: number | string };
  Result: { attemptId: string };
  Premium: undefined;
  NotFound: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
