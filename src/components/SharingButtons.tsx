import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { PillButton, type PillButtonProps } from './PillButton';
import { useStyles } from './SharingButtons.styles';
import { Typography } from './Typography';

export interface SharingAction extends Pick<
  PillButtonProps,
  'label' | 'icon' | 'variant'
> {
  run: () => Promise<void>;
  successMessage?: string;
}

/** Buttons that copy, share or export. The outcome shows beneath them, since a toast would be under the dialog. */
export function SharingButtons({
  actions,
}: {
  actions: SharingAction[];
}): ReactNode {
  const styles = useStyles();
  const [outcome, setOutcome] = useState<{
    message: string | undefined;
    isFailure: boolean;
  }>();

  async function runAction({
    run,
    successMessage,
  }: SharingAction): Promise<void> {
    const isFailure = await run().then(
      () => false,
      () => true,
    );
    const message = isFailure
      ? 'This device didn’t allow that. Try another way.'
      : successMessage;
    setOutcome({ message, isFailure });
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }

  return (
    <View style={styles.buttons}>
      {actions.map(action => (
        <PillButton
          key={action.label}
          label={action.label}
          icon={action.icon}
          variant={action.variant}
          onPress={() => runAction(action)}
          style={styles.button}
        />
      ))}
      {outcome?.message !== undefined && (
        <Typography
          role="alert"
          variant="label"
          tone={outcome.isFailure ? 'dangerForeground' : 'successForeground'}
          style={styles.outcome}
        >
          {outcome.message}
        </Typography>
      )}
    </View>
  );
}
