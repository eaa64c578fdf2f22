import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { typeScale, useColors, type ColorRole } from './theme';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  color?: Exclude<ColorRole, 'outline' | 'scrim'>;
  centred?: boolean;
}

export function Text({ variant = 'body', color = 'text', centred, style, ...rest }: Props): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      style={[typeScale[variant], { color: colors[color] }, centred && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}
