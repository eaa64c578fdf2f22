import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { KeepAwake } from '../ports/services';

export const keepAwake: KeepAwake = () => {
  activateKeepAwakeAsync().catch(console.warn);
  return () => void deactivateKeepAwake().catch(console.warn);
};
