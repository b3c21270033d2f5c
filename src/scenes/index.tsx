import {
  DarkTheme,
  NavigationContainer,
  type InitialState,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';

import {HomeScene} from './home';
import * as lazyScenes from './lazyScenes';
import {LiveScene} from './match/live';
import type {RouteParams} from './routes';
import {renderSceneFrame} from './shared/SceneFrame';
import {useLiveBounceGuard} from './useLiveBounceGuard';

const Stack = createNativeStackNavigator<RouteParams>();

/** A launch opens Home or Live. With Metro's inline requires, `getComponent` evaluates Live only when it is shown. */
export function Navigator({
  initialState,
}: {
  initialState: InitialState;
}): ReactElement {
  const handleStateChange = useLiveBounceGuard(initialState);
  return (
    <NavigationContainer
      theme={DarkTheme}
      initialState={initialState}
      onStateChange={handleStateChange}
      documentTitle={{enabled: false}}>
      <Stack.Navigator
        screenOptions={{headerShown: false}}
        screenLayout={renderSceneFrame}>
        <Stack.Screen name="home" getComponent={() => HomeScene} />
        <Stack.Screen
          name="seasonEdit"
          component={lazyScenes.SeasonEditScene}
        />
        <Stack.Screen name="season" component={lazyScenes.SeasonScene} />
        <Stack.Screen
          name="playerEdit"
          component={lazyScenes.PlayerEditScene}
        />
        <Stack.Screen
          name="rosterImport"
          component={lazyScenes.RosterImportScene}
        />
        <Stack.Screen name="backup" component={lazyScenes.BackupScene} />
        <Stack.Screen
          name="matchSetup"
          component={lazyScenes.MatchSetupScene}
        />
        <Stack.Screen
          name="matchSettings"
          component={lazyScenes.MatchSettingsScene}
        />
        <Stack.Screen name="lineup" component={lazyScenes.LineupScene} />
        {/* A tap near the edge must never start a back swipe. */}
        <Stack.Screen
          name="live"
          getComponent={() => LiveScene}
          options={{gestureEnabled: false}}
        />
        <Stack.Screen
          name="practice"
          options={{gestureEnabled: false}}
          component={lazyScenes.PracticeScene}
        />
        <Stack.Screen
          name="substitution"
          component={lazyScenes.SubstitutionScene}
        />
        <Stack.Screen name="catchUp" component={lazyScenes.CatchUpScene} />
        <Stack.Screen name="timeout" component={lazyScenes.TimeoutScene} />
        <Stack.Screen name="rallyLog" component={lazyScenes.RallyLogScene} />
        <Stack.Screen name="rallyEdit" component={lazyScenes.RallyEditScene} />
        <Stack.Screen name="reports" component={lazyScenes.ReportsScene} />
        <Stack.Screen
          name="playerReport"
          component={lazyScenes.PlayerReportScene}
        />
        <Stack.Screen name="rallyList" component={lazyScenes.RallyListScene} />
        <Stack.Screen name="export" component={lazyScenes.ExportScene} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
