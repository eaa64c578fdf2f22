import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Piece } from '../../content/pieces';
import { formatDate, pieceTitle } from '../../i18n/format';
import type { Attempt } from '../../store/attempt';
import { Button } from '../../ui/Button';
import { TouchShield } from '../../ui/input/TouchShield';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { GradePanel } from './GradePanel';
import { ScoreDial } from './ScoreDial';
import { Standing } from './Standing';
import { TimingPanel } from './TimingPanel';
import { UnsavedWarning } from './UnsavedWarning';

interface Props {
  attempt: Attempt;
  piece: Piece;
  onRetry: () => void;
  onBack: () => void;
}

export function Result({ attempt, piece, onRetry, onBack }: Props): ReactElement {
  const { t } = useTranslation();
  const actions = (
    <View style={styles.actions}>
      <Button testID="result-back" label={t('common.back')} onPress={onBack} style={styles.action} />
      <Button
        testID="result-retry"
        primary
        label={t('result.retry')}
        onPress={onRetry}
        style={styles.action}
      />
    </View>
  );
  return (
    <>
      <Screen testID="result-screen" footer={actions}>
        <UnsavedWarning attemptId={attempt.id} />
        <View style={styles.heading}>
          <Text role="heading" variant="grade" centred>
            {pieceTitle(t, piece)}
          </Text>
          <Text variant="label" color="muted" centred>
            {t('result.subtitle', {
              date: formatDate(t, attempt.localDate, 'full'),
              tempo: t('units.bpm', { value: attempt.bpm }),
            })}
          </Text>
        </View>
        <ScoreDial score={attempt.score} stars={piece.kind === 'drill' ? undefined : attempt.stars} />
        <Standing attempt={attempt} piece={piece} />
        <GradePanel attempt={attempt} />
        <TimingPanel attempt={attempt} />
      </Screen>
      <TouchShield />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: space.s },
  actions: { flexDirection: 'row', gap: space.m },
  action: { flex: 1 },
});
