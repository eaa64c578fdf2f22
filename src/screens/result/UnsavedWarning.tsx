import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../../ui/Button';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { useApp } from '../appContext';

export function UnsavedWarning({ attemptId }: { attemptId: string }): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const { history } = useApp();
  const isUnsaved = useStore(history.state, state =>
    state.unsaved.some(({ attempt }) => attempt.id === attemptId),
  );
  if (!isUnsaved) return null;
  return (
    <Panel role="alert" testID="result-unsaved" style={{ borderWidth: 1, borderColor: colors.miss }}>
      <Text variant="label">{t('result.unsaved')}</Text>
      <Button testID="result-save" label={t('result.save')} onPress={() => void history.saveUnsaved()} />
    </Panel>
  );
}
