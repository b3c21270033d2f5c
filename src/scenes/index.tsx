import {
  DarkTheme,
  NavigationContainer,
  type InitialState,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';

import {BackupScene} from './backup';
import {ExportScene} from './export';
import {HomeScene} from './home';
import {CatchUpScene} from './match/catch-up';
import {LineupScene} from './match/lineup';
import {LiveScene} from './match/live';
import {PracticeScene} from './match/practice';
import {RallyEditScene} from './match/rally-edit';
import {RallyLogScene} from './match/rally-log';
import {MatchSettingsScene} from './match/settings';
import {MatchSetupScene} from './match/setup';
import {SubstitutionScene} from './match/substitution';
import {TimeoutScene} from './match/timeout';
import {ReportsScene} from './reports/match';
import {PlayerReportScene} from './reports/player';
import {RallyListScene} from './reports/rally-list';
import {SeasonEditScene} from './season/edit';
import {SeasonScene} from './season/overview';
import {PlayerEditScene} from './season/player-edit';
import {RosterImportScene} from './season/roster-import';
import type {RouteParams} from './routes';
import {renderSceneFrame} from './shared/SceneFrame';

const Stack = createNativeStackNavigator<RouteParams>();

/** With Metro's inline requires, `getComponent` defers each scene's modules until it is first shown. */
export function Navigator({
  initialState,
}: {
  initialState: InitialState;
}): ReactElement {
  return (
    <NavigationContainer
      theme={DarkTheme}
      initialState={initialState}
      documentTitle={{enabled: false}}>
      <Stack.Navigator
        screenOptions={{headerShown: false}}
        screenLayout={renderSceneFrame}>
        <Stack.Screen name="home" getComponent={() => HomeScene} />
        <Stack.Screen name="seasonEdit" getComponent={() => SeasonEditScene} />
        <Stack.Screen name="season" getComponent={() => SeasonScene} />
        <Stack.Screen name="playerEdit" getComponent={() => PlayerEditScene} />
        <Stack.Screen
          name="rosterImport"
          getComponent={() => RosterImportScene}
        />
        <Stack.Screen name="backup" getComponent={() => BackupScene} />
        <Stack.Screen name="matchSetup" getComponent={() => MatchSetupScene} />
        <Stack.Screen
          name="matchSettings"
          getComponent={() => MatchSettingsScene}
        />
        <Stack.Screen name="lineup" getComponent={() => LineupScene} />
        {/* A tap near the edge must never start a back swipe. */}
        <Stack.Screen
          name="live"
          getComponent={() => LiveScene}
          options={{gestureEnabled: false}}
        />
        <Stack.Screen name="practice" getComponent={() => PracticeScene} />
        <Stack.Screen
          name="substitution"
          getComponent={() => SubstitutionScene}
        />
        <Stack.Screen name="catchUp" getComponent={() => CatchUpScene} />
        <Stack.Screen name="timeout" getComponent={() => TimeoutScene} />
        <Stack.Screen name="rallyLog" getComponent={() => RallyLogScene} />
        <Stack.Screen name="rallyEdit" getComponent={() => RallyEditScene} />
        <Stack.Screen name="reports" getComponent={() => ReportsScene} />
        <Stack.Screen
          name="playerReport"
          getComponent={() => PlayerReportScene}
        />
        <Stack.Screen name="rallyList" getComponent={() => RallyListScene} />
        <Stack.Screen name="export" getComponent={() => ExportScene} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
