import { useIsFocused, useNavigation } from '@react-navigation/native';
import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import LogInIcon from 'lucide-react-native/icons/log-in';
import PlusIcon from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { ScrollView, StatusBar, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Card } from '../../components/Card';
import { usePreloading } from '../../components/deferComponent';
import { EmptyState } from '../../components/EmptyState';
import { PresetCard } from '../../components/PresetCard';
import { Typography } from '../../components/Typography';
import { usePresets } from '../../hooks/usePresets';
import { ActionTile } from './components/ActionTile';
import { HomeSection } from './components/HomeSection';
import { OpenSessionList } from './components/OpenSessionList';
import { RecentResults } from './components/RecentResults';
import { StorageNotice } from './components/StorageNotice';
import { useStyles } from './HomeScreen.styles';

const RECENT_PRESET_COUNT = 5;

export function HomeScreen(): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const recentPresets = usePresets().presets.slice(0, RECENT_PRESET_COUNT);
  usePreloading();

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <SafeAreaView edges={['top']} style={styles.statusBarBackdrop} />
      <ScrollView>
        <SafeAreaView edges={['left', 'right']} style={styles.header}>
          <View style={styles.column}>
            <Typography variant="title" tone="onAccent" role="heading">
              Sametick
            </Typography>
            <Typography tone="onAccent">
              One timer, the same on every screen.
            </Typography>
          </View>
        </SafeAreaView>
        <SafeAreaView
          edges={['left', 'right']}
          style={[styles.column, styles.content]}
        >
          <Card style={styles.actions}>
            <ActionTile
              label="New session"
              icon={PlusIcon}
              tint="accent"
              onPress={() => navigation.navigate('Setup')}
            />
            <View style={styles.divider} />
            <ActionTile
              label="Join"
              icon={LogInIcon}
              tint="success"
              onPress={() => navigation.navigate('Tabs', { screen: 'Join' })}
            />
          </Card>
          <StorageNotice />
          <OpenSessionList />
          <HomeSection title="Recent presets">
            {recentPresets.map(preset => (
              <PresetCard
                key={preset.id}
                preset={preset}
                onPress={() =>
                  navigation.navigate('Setup', { presetId: preset.id })
                }
              />
            ))}
            {recentPresets.length === 0 && (
              <Card>
                <EmptyState
                  icon={BookmarkIcon}
                  title="No presets yet – create a session"
                  message="Setups that you save are one tap away."
                />
              </Card>
            )}
          </HomeSection>
          <RecentResults />
        </SafeAreaView>
      </ScrollView>
    </View>
  );
}
