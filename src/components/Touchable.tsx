import { useContext, type ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TapGuardContext } from '../context/touchContexts';
import { useStyles } from './Touchable.styles';

export interface TouchableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
  /** Disables it without the disabled look, for a moment. It defaults to the enclosing `TapGuardContext`. */
  isGuarded?: boolean;
}

/** A Pressable with the minimum touch size and the pressed and disabled looks. */
export function Touchable({
  role = 'button',
  style,
  isGuarded,
  ...pressableProps
}: TouchableProps): ReactNode {
  const styles = useStyles();
  const { disabled, onPress } = pressableProps;
  const isEnclosureGuarded = useContext(TapGuardContext);
  const ignoresTaps = disabled || (isGuarded ?? isEnclosureGuarded);
  return (
    <Pressable
      role={role}
      // react-native-web activates only buttons with Space.
      onKeyDown={event => {
        if (
          role !== 'button' &&
          event.key === ' ' &&
          !event.repeat &&
          !ignoresTaps
        ) {
          event.preventDefault();
          onPress?.(event);
        }
      }}
      {...pressableProps}
      disabled={ignoresTaps}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
        ignoresTaps && styles.untouchable,
      ]}
    />
  );
}
