import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { space, useColors } from '../../ui/theme';
import type { Session } from './useSession';

interface Wording {
  title: string;
  hint: string;
  go: { label: string; testID: string };
}

function wordingFor(t: TFunction, state: Session['state']): Wording | null {
  const { run, loss } = state.context;
  if (state.matches('idle')) {
    const hint = t(run.plan.lanes.length === 1 ? 'practice.onePadHint' : 'practice.twoPadHint');
    return { title: t('practice.ready'), hint, go: { label: t('practice.start'), testID: 'practice-start' } };
  }
  if (state.matches('paused')) {
    const go = { label: t('practice.resume'), testID: 'practice-resume' };
    return { title: t(`practice.${loss ?? 'paused'}`), hint: t('practice.resumeHint'), go };
  }
  if (state.matches('noSound')) {
    const go = { label: t('common.tryAgain'), testID: 'practice-try-again' };
    return { title: t('practice.noSound'), hint: t('practice.noSoundHint'), go };
  }
  return null;
}

/** Covers the stage whenever the session is waiting for the player. */
export function SessionSheet({ state, send }: Session): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const wording = wordingFor(t, state);
  if (!wording) return null;
  return (
    <ScrollView
      role="dialog"
      aria-modal
      aria-label={wording.title}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      contentContainerStyle={styles.centre}
    >
      <Panel style={[styles.sheet, { borderColor: colors.outline }]}>
        <Text role="heading" variant="title" centred>
          {wording.title}
        </Text>
        <Text color="muted" centred style={styles.hint}>
          {wording.hint}
        </Text>
        <Button primary {...wording.go} onPress={() => send({ type: 'start' })} />
        <Button testID="practice-quit" label={t('practice.quit')} onPress={() => send({ type: 'quit' })} />
      </Panel>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  sheet: { width: '100%', maxWidth: 340, padding: space.xl, borderWidth: 1 },
  hint: { marginBottom: space.s },
});
