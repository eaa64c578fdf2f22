import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { radius, space, TOUCH_TARGET, useColors } from './theme';

interface PressProps {
  label: string;
  onPress: () => void;
  testID?: string;
}

interface ButtonProps extends PressProps {
  /** The one action that the screen leads to. */
  primary?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, primary, style, ...rest }: ButtonProps): ReactElement {
  const colors = useColors();
  const look = (pressed: boolean): ViewStyle =>
    primary
      ? { backgroundColor: pressed ? colors.muted : colors.text, borderColor: 'transparent' }
      : { backgroundColor: pressed ? colors.raised : 'transparent', borderColor: colors.outline };
  return (
    <Pressable role="button" style={({ pressed }) => [styles.button, look(pressed), style]} {...rest}>
      <Text variant="heading" color={primary ? 'background' : 'text'} centred>
        {label}
      </Text>
    </Pressable>
  );
}

interface IconButtonProps extends PressProps {
  icon: IconName;
  filled?: boolean;
}

export function IconButton({ label, icon, filled, ...rest }: IconButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [styles.iconButton, pressed && { backgroundColor: colors.raised }]}
      {...rest}
    >
      <Icon name={icon} filled={filled} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET + space.xs,
    justifyContent: 'center',
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: radius.m,
    borderWidth: 1,
  },
  iconButton: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TOUCH_TARGET / 2,
  },
});
