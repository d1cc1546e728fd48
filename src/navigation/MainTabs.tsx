import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import HouseIcon from 'lucide-react-native/icons/house';
import LogInIcon from 'lucide-react-native/icons/log-in';
import SettingsIcon from 'lucide-react-native/icons/settings';
import {
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { deferComponent } from '../components/deferComponent';
import { renderScreenFrame } from '../components/ScreenFrame';
import { TimerBar } from '../components/TimerBar';
import { usePalette } from '../hooks/usePalette';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { JoinScreen } from '../screens/Join/JoinScreen';
import { useStyles } from './MainTabs.styles';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();
const DeferredPresets = deferComponent(
  async () => (await import('../screens/Presets/PresetsScreen')).PresetsScreen,
);
const DeferredSettings = deferComponent(
  async () =>
    (await import('../screens/Settings/SettingsScreen')).SettingsScreen,
);

const MIN_SIDEBAR_WIDTH = 900;
const MIN_SIDEBAR_HEIGHT = 500;
const TAB_BAR_HEIGHT = 66;

function createTabOptions(Icon: LucideIcon): BottomTabNavigationOptions {
  return { tabBarIcon: ({ color }) => <Icon size={22} color={color} /> };
}

/** Puts the open session's bar beneath each tab's content. */
function renderTabFrame({ children }: PropsWithChildren): ReactElement {
  return renderScreenFrame({
    children: (
      <>
        {children}
        <TimerBar />
      </>
    ),
  });
}

export function MainTabs(): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isFocused = useIsFocused();
  const [wasFocused, setWasFocused] = useState(isFocused);
  if (isFocused && !wasFocused) {
    setWasFocused(true);
  }
  // A session opens above fresh tabs, and rendering them would delay its first frame.
  if (!wasFocused) {
    return null;
  }

  const layoutOptions: BottomTabNavigationOptions =
    width >= MIN_SIDEBAR_WIDTH && height >= MIN_SIDEBAR_HEIGHT
      ? {
          tabBarPosition: 'left',
          tabBarStyle: styles.sidebar,
          tabBarLabelStyle: styles.sidebarLabel,
          tabBarActiveBackgroundColor: palette.accentTint,
        }
      : {
          tabBarStyle: [
            styles.tabBar,
            { height: TAB_BAR_HEIGHT + insets.bottom },
          ],
          tabBarLabelStyle: styles.tabLabel,
        };

  return (
    <Tab.Navigator
      screenLayout={renderTabFrame}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: palette.accentForeground,
        tabBarInactiveTintColor: palette.mutedForeground,
        ...layoutOptions,
      }}
    >
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={createTabOptions(HouseIcon)}
      />
      <Tab.Screen
        name="Join"
        component={JoinScreen}
        options={createTabOptions(LogInIcon)}
      />
      <Tab.Screen
        name="Presets"
        component={DeferredPresets}
        options={createTabOptions(BookmarkIcon)}
      />
      <Tab.Screen
        name="Settings"
        component={DeferredSettings}
        options={createTabOptions(SettingsIcon)}
      />
    </Tab.Navigator>
  );
}
