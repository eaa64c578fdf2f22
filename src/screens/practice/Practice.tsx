import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Hand } from '../../core/piece';
import { keyboard } from '../../ui/input/keyboard';
import { TouchShield } from '../../ui/input/TouchShield';
import { TouchSurface } from '../../ui/input/TouchSurface';
import { CENTRED_COLUMN, space } from '../../ui/theme';
import { Lanes } from './Lanes';
import { Pads } from './Pads';
import { HEADER_HEIGHT, PracticeHeader } from './PracticeHeader';
import { RecentTaps } from './RecentTaps';
import { SessionSheet } from './SessionSheet';
import { useSession, type SessionOptions } from './useSession';
import { useSessionNavigation } from './useSessionNavigation';

const TWO_PAD_KEYS: Record<string, Hand> = { KeyF: 'L', KeyJ: 'R' };
const ONE_PAD_KEYS: Record<string, Hand> = { KeyF: 'any', KeyJ: 'any', Space: 'any' };

export function Practice(options: SessionOptions): ReactElement {
  const insets = useSafeAreaInsets();
  const session = useSession(options);
  useSessionNavigation(session);
  const { state, send } = session;
  const { run } = state.context;
  const isLive = state.matches('live');
  const hasOnePad = run.plan.lanes.length === 1;

  useEffect(() => {
    if (!isLive) return;
    const padKeys = hasOnePad ? ONE_PAD_KEYS : TWO_PAD_KEYS;
    return keyboard.capture([...Object.keys(padKeys), 'Escape'], ({ code, stampMs }) => {
      const hand = padKeys[code];
      if (hand) run.tap(hand, stampMs);
      else send({ type: 'pause' });
    });
  }, [isLive, hasOnePad, run, send]);

  return (
    <View role="main" testID="practice-screen" style={styles.screen}>
      <TouchSurface
        top={insets.top + HEADER_HEIGHT}
        onContact={(side, stampMs) => run.tap(hasOnePad ? 'any' : side, stampMs)}
      >
        <View style={[styles.column, styles.stage, { paddingBottom: insets.bottom + space.xl }]}>
          <Lanes run={run} />
          <RecentTaps run={run} />
          <Pads run={run} />
        </View>
      </TouchSurface>
      <View style={[styles.header, { top: insets.top }]}>
        <View style={styles.column}>
          <PracticeHeader piece={options.piece} run={run} onPause={() => send({ type: 'pause' })} />
        </View>
      </View>
      <SessionSheet {...session} />
      {state.context.loss && <TouchShield />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: { ...CENTRED_COLUMN, paddingHorizontal: space.l },
  stage: { flex: 1, paddingTop: space.s, gap: space.s },
  header: { position: 'absolute', left: 0, right: 0 },
});
