import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { InputBox, type InputBoxProps } from '../../../components/InputBox';
import { Typography } from '../../../components/Typography';
import { useStyles } from './NumberBox.styles';

interface NumberBoxProps extends InputBoxProps {
  unit?: string;
}

const BOX_WIDTH = 56;

export function NumberBox({ unit, ...inputProps }: NumberBoxProps): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.box}>
      <InputBox
        {...inputProps}
        selectTextOnFocus
        inputMode="numeric"
        autoComplete="off"
        style={[styles.input, { width: BOX_WIDTH * fontScale }]}
      />
      <Typography
        aria-hidden
        variant="caption"
        tone="mutedForeground"
        style={styles.unit}
      >
        {unit}
      </Typography>
    </View>
  );
}
