import type { LucideIcon } from 'lucide-react-native';
import BookOpenIcon from 'lucide-react-native/icons/book-open';
import DumbbellIcon from 'lucide-react-native/icons/dumbbell';
import FlagIcon from 'lucide-react-native/icons/flag';
import HourglassIcon from 'lucide-react-native/icons/hourglass';
import TimerIcon from 'lucide-react-native/icons/timer';
import type { TimerMode } from '../../protocol/timerSetup';
import type { Tint } from './IconTile';

export const MODE_APPEARANCE: Record<
  TimerMode,
  { icon: LucideIcon; tint: Tint }
> = {
  stopwatch: { icon: TimerIcon, tint: 'accent' },
  countdown: { icon: HourglassIcon, tint: 'warning' },
  interval: { icon: DumbbellIcon, tint: 'danger' },
  pomodoro: { icon: BookOpenIcon, tint: 'success' },
  lap: { icon: FlagIcon, tint: 'accent' },
};
