import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { STAR_SCORES } from '../core/result';
import { Icon } from './Icon';
import { space } from './theme';

export function Stars({ count, size }: { count: number; size: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('result.stars', { count })} style={styles.row}>
      {STAR_SCORES.map((score, index) => (
        <Icon
          key={score}
          name="star"
          size={size}
          filled={index < count}
          color={index < count ? 'text' : 'outline'}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: space.xs } });
