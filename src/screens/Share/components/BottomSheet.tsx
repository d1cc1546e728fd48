import XIcon from 'lucide-react-native/icons/x';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/IconButton';
import { Typography } from '../../../components/Typography';
import { PAGE_MARGIN } from '../../../constants/theme';
import { useShortcut } from '../../../hooks/useShortcut';
import { useStyles } from './BottomSheet.styles';

const SLIDE_DISTANCE = 120;
const SLIDE_DURATION_MS = 180;

export function BottomSheet({
  title,
  onClose,
  children,
}: PropsWithChildren<{ title: string; onClose: () => void }>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.value }],
  }));
  useEffect(() => {
    // withTiming jumps to its target when the system asks for reduced motion.
    offset.value = withTiming(0, { duration: SLIDE_DURATION_MS });
  }, [offset]);
  useShortcut('escape', true, () => onClose());

  return (
    <View style={[styles.scrim, { paddingTop: insets.top + 12 }]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => onClose()}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.sheet, slideStyle]}
      >
        <View style={styles.header}>
          <Typography variant="heading" role="heading">
            {title}
          </Typography>
          <IconButton label="Close" icon={XIcon} onPress={() => onClose()} />
        </View>
        <ScrollView
          contentContainerStyle={[
            styles.content,
            { paddingBottom: insets.bottom + PAGE_MARGIN },
          ]}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </View>
  );
}
