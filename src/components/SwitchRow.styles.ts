import { Platform } from 'react-native';
import { MIN_TOUCH_SIZE } from '../constants/theme';
import { defineStyles } from '../hooks/usePalette';

export const useStyles = defineStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  text: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingRight: 12,
  },
  control: Platform.select({ web: { height: 26 }, default: {} }),
}));
