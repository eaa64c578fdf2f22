import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type Routes = {
  Home: undefined;
  Practice: { pieceId: string; bpm?: number };
  Result: { attemptId: string };
  Premium: undefined;
  NotFound: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
