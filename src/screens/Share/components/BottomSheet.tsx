import XIcon from 'lucide-react-native/icons/x';
import {
  useContext,
  useEffect,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { IconButton } from '../../../components/IconButton';
import { Typography } from '../../../components/Typography';
import { PAGE_MARGIN } from '../../../constants/theme';
import { TapGuardContext } from '../../../context/touchContexts';
import { useShortcut } from '../../../hooks/useShortcut';
import { useStyles } from './BottomSheet.styles';

const SLIDE_DISTANCE = 120;
const SLIDE_DURATION_MS = 180;
const MIN_CLOSING_DRAG = 80;
const MIN_CLOSING_VELOCITY = 800;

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
  const isGuarded = useContext(TapGuardContext);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => {
      offset.value = Math.max(0, translationY);
    })
    .onEnd(({ translationY, velocityY }) => {
      if (
        translationY >= MIN_CLOSING_DRAG ||
        velocityY >= MIN_CLOSING_VELOCITY
      ) {
        scheduleOnRN(onClose);
      } else {
        offset.value = withTiming(0, { duration: SLIDE_DURATION_MS });
      }
    });

  return (
    <View style={[styles.scrim, { paddingTop: insets.top + 12 }]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        disabled={isGuarded}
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
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.dragHandle} />
            <View style={styles.header}>
              <Typography variant="heading" role="heading">
                {title}
              </Typography>
              <IconButton
                label="Close"
                icon={XIcon}
                onPress={() => onClose()}
              />
            </View>
          </View>
        </GestureDetector>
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
