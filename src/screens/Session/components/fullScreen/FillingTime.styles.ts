import { StyleSheet } from 'react-native';
import { defineStyles } from '../../../../hooks/usePalette';

export const useStyles = defineStyles(() => ({
  area: { flex: 1, pointerEvents: 'none' },
  layer: { ...StyleSheet.absoluteFillObject, justifyContent: 'center' },
}));
