import CheckIcon from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Touchable } from '../../../components/Touchable';
import { Typography } from '../../../components/Typography';
import { usePalette } from '../../../hooks/usePalette';
import type { SetupValues } from '../setupValues';
import { useStyles } from './SavePresetCheckbox.styles';

export function SavePresetCheckbox(): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const { field } = useController<SetupValues, 'saveAsPreset'>({
    name: 'saveAsPreset',
  });
  return (
    <Touchable
      role="checkbox"
      aria-checked={field.value}
      onPress={() => field.onChange(!field.value)}
      style={styles.row}
    >
      <Typography variant="strong">Save as preset</Typography>
      <View style={[styles.box, field.value && styles.checkedBox]}>
        {field.value && (
          <CheckIcon size={18} strokeWidth={3} color={palette.onAccent} />
        )}
      </View>
    </Touchable>
  );
}
