import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useStyles } from './Touchable.styles';

export interface TouchableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** A Pressable with the minimum touch size and the pressed and disabled looks. */
export function Touchable({
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  const styles = useStyles();
  const { disabled, onPress } = pressableProps;
  return (
    <Pressable
      role={role}
      // react-native-web activates only buttons with Space.
      onKeyDown={event => {
        if (
          role !== 'button' &&
          event.key === ' ' &&
          !event.repeat &&
          !disabled
        ) {
          event.preventDefault();
          onPress?.(event);
        }
      }}
      {...pressableProps}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}
