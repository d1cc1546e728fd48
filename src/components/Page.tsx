import ArrowLeftIcon from 'lucide-react-native/icons/arrow-left';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { useStyles } from './Page.styles';
import { Typography } from './Typography';

interface PageProps extends PropsWithChildren {
  title: string;
  /** A page above the tab bar has none. */
  onBack?: () => void;
  /** Buttons beside the title. */
  actions?: ReactNode;
  /** Stays above the keyboard and the home bar. */
  footer?: ReactNode;
  /** False when `children` is a list that scrolls itself. */
  isScrollable?: boolean;
}

/** A titled screen whose content sits in a centred column. */
export function Page({
  title,
  onBack,
  actions,
  footer,
  isScrollable = true,
  children,
}: PageProps): ReactNode {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <SafeAreaView
        edges={onBack ? undefined : ['top', 'left', 'right']}
        style={styles.fill}
      >
        <View style={[styles.column, styles.header]}>
          {onBack && (
            <IconButton label="Back" icon={ArrowLeftIcon} onPress={onBack} />
          )}
          <Typography
            variant={actions ? 'heading' : 'title'}
            role="heading"
            style={styles.fill}
          >
            {title}
          </Typography>
          {actions}
        </View>
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.column, styles.content]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.column, styles.list]}>{children}</View>
        )}
        {footer && (
          <View style={styles.footer}>
            <View style={styles.column}>{footer}</View>
          </View>
        )}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}
