import 'react-native';

/** Props that react-native-web adds and phones ignore. */
declare module 'react-native' {
  interface PressableProps {
    delayPressIn?: number;
    onKeyDown?: (
      event: GestureResponderEvent & { key: string; repeat: boolean },
    ) => void;
  }

  interface SwitchProps {
    activeThumbColor?: string;
  }

  interface ViewProps {
    inert?: boolean;
  }
}
