import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabRoutes = {
  Home: undefined;
  Join: { code?: string } | undefined;
  Presets: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** With `sessionId` it changes that session's timer. */
  Setup: { presetId?: string; sessionId?: string } | undefined;
  /** `id` is the session snapshot's id. */
  Session: { id: string };
  Share: { id: string };
  Results: undefined;
  Result: { id: string };
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
