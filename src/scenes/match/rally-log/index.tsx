import Trash2 from 'lucide-react-native/icons/trash-2';
import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';

import type {SetState} from 'types/state';
import {EmptyState} from 'components/EmptyState';
import {IconButton} from 'components/IconButton';
import {Screen} from 'components/Screen';
import {SegmentedControl} from 'components/SegmentedControl';
import {useOpenMatchQuery, type OpenMatch} from 'context/match';
import {formatMatchStanding} from 'formatting/repairs';
import {joinDetails} from 'formatting/details';
import {translate} from 'i18n';
import type {SceneProps} from 'scenes/routes';
import {QueryScene} from 'scenes/shared/QueryContent';
import {useTokens} from 'theme';

import {ReviewBar} from './conflicts/ReviewBar';
import {ReviewList} from './conflicts/ReviewList';
import {LogList} from './log-list';
import {LogActions} from './LogActions';
import {LogDialog} from './LogDialog';
import {SetOverview} from './SetOverview';
import {StartingCourt} from './StartingCourt';
import {useStyles} from './styles';
import {
  useRallyLogViewModel,
  type RallyLogViewModel,
} from './useRallyLogViewModel';

interface SetViewProps {
  viewModel: RallyLogViewModel;
  set: SetState;
}

function SetTabs({viewModel, set}: SetViewProps): ReactElement | null {
  const {sets} = viewModel.match.state;
  return sets.length > 1 ? (
    <SegmentedControl
      options={sets.map(({log}) => ({
        value: log.index,
        label: translate('volleyball.setNumber', {number: log.index + 1}),
      }))}
      value={set.log.index}
      onChange={viewModel.commands.showSet}
    />
  ) : null;
}

function NarrowLayout(props: SetViewProps): ReactElement {
  return (
    <>
      <SetTabs {...props} />
      <ReviewBar viewModel={props.viewModel} />
      <LogList {...props} header={<SetOverview {...props} />} />
      <LogActions viewModel={props.viewModel} />
    </>
  );
}

function WideLayout(props: SetViewProps): ReactElement {
  const styles = useStyles();
  const {isTablet} = useTokens();
  const {viewModel, set} = props;
  const Review = isTablet ? ReviewList : ReviewBar;
  return (
    <View style={styles.columns}>
      <View style={styles.sideColumn}>
        <SetTabs {...props} />
        <ScrollView contentContainerStyle={styles.stack}>
          <Review viewModel={viewModel} />
          <SetOverview {...props} />
          {isTablet && set.log.recorded && (
            <StartingCourt
              set={set.log}
              playersById={viewModel.match.playersById}
            />
          )}
        </ScrollView>
        <LogActions viewModel={viewModel} />
      </View>
      <View style={styles.listColumn}>
        <LogList {...props} />
      </View>
    </View>
  );
}

function RallyLog({
  openMatch,
  initialSetIndex,
}: {
  openMatch: OpenMatch;
  initialSetIndex: number | undefined;
}): ReactElement {
  const viewModel = useRallyLogViewModel(openMatch, initialSetIndex);
  const Layout = useTokens().isWide ? WideLayout : NarrowLayout;
  const {match, set, dialog, commands} = viewModel;
  return (
    <Screen
      title={translate('rallyLog.title')}
      subtitle={joinDetails([
        formatMatchStanding(match.state),
        match.teamNames.them,
      ])}
      onBack={viewModel.onBack}
      actions={
        set &&
        commands.canDeleteSet(set) && (
          <IconButton
            icon={Trash2}
            label={translate('rallyLog.conflicts.fixes.deleteSet')}
            onPress={() => commands.deleteSet(set)}
          />
        )
      }
      scrolls={false}
      dialog={dialog && <LogDialog request={dialog} viewModel={viewModel} />}>
      {set ? (
        <Layout viewModel={viewModel} set={set} />
      ) : (
        <EmptyState
          title={translate('rallyLog.noSets.title')}
          hint={translate('rallyLog.noSets.hint')}
        />
      )}
    </Screen>
  );
}

export function RallyLogScene({route}: SceneProps<'rallyLog'>): ReactElement {
  const {matchId, setIndex} = route.params;
  return (
    <QueryScene query={useOpenMatchQuery(matchId)}>
      {openMatch => (
        <RallyLog openMatch={openMatch} initialSetIndex={setIndex} />
      )}
    </QueryScene>
  );
}
