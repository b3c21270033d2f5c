import Archive from 'lucide-react-native/icons/archive';
import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {ConfirmDialog} from 'components/ConfirmDialog';
import {IconButton} from 'components/IconButton';
import {Screen} from 'components/Screen';
import {SegmentedControl} from 'components/SegmentedControl';
import {useSeasonRosterQuery} from 'context/queries';
import {describeSeason} from 'formatting/seasons';
import {translate} from 'i18n';
import {SeasonReports} from 'scenes/reports/season';
import type {SceneProps, SeasonTab} from 'scenes/routes';
import {QueryScene} from 'scenes/shared/QueryContent';
import type {SeasonRoster} from 'stats/report';
import {useTokens} from 'theme';

import {MatchList} from './match-list';
import {RosterList} from './RosterList';
import {useStyles} from './styles';
import {TabActions} from './TabActions';
import {useSeasonViewModel} from './useSeasonViewModel';

const TABS: readonly SeasonTab[] = ['matches', 'roster', 'reports'];

function SeasonView({
  roster,
  tab,
}: {
  roster: SeasonRoster;
  tab: SeasonTab;
}): ReactElement {
  const styles = useStyles();
  const {isWide, isTablet} = useTokens();
  // A phone on its side has no height to spare for a second fixed bar.
  const hasTabsInHeader = isWide && !isTablet;
  const viewModel = useSeasonViewModel(roster);
  const tabActions = tab !== 'reports' && (
    <View style={styles.tabActions}>
      <TabActions tab={tab} viewModel={viewModel} />
    </View>
  );
  const tabs = (
    <View style={hasTabsInHeader ? styles.headerTabs : styles.tabs}>
      <SegmentedControl
        options={TABS.map(value => ({
          value,
          label: translate(`season.tabs.${value}`),
        }))}
        value={tab}
        onChange={viewModel.onSelectTab}
      />
    </View>
  );
  return (
    <Screen
      title={roster.season.name}
      subtitle={describeSeason(roster.season)}
      onBack={viewModel.onBack}
      scrolls={false}
      actions={
        <>
          {hasTabsInHeader && tabs}
          <IconButton
            icon={Archive}
            label={translate('season.backUp')}
            onPress={viewModel.onBackUpSeason}
          />
          <IconButton
            icon={Pencil}
            label={translate('season.edit')}
            onPress={viewModel.onEditSeason}
          />
        </>
      }
      footer={!isTablet && tabActions}
      dialog={
        viewModel.isRosterDialogOpen && (
          <ConfirmDialog
            title={translate('season.shortRoster.title')}
            message={translate('roster.missingPlayers', {
              count: viewModel.missingPlayerCount,
            })}
            confirmLabel={translate('season.shortRoster.openRoster')}
            onConfirm={viewModel.onOpenRoster}
            onDismiss={viewModel.onDismissRosterDialog}
          />
        )
      }>
      {!hasTabsInHeader && (
        <View style={styles.toolbar}>
          {tabs}
          {isTablet && tabActions}
        </View>
      )}
      {tab === 'matches' && (
        <MatchList
          seasonId={roster.season.id}
          needsPlayers={viewModel.missingPlayerCount > 0}
          onOpenRoster={viewModel.onOpenRoster}
        />
      )}
      {tab === 'roster' && (
        <RosterList
          players={roster.players}
          missingPlayerCount={viewModel.missingPlayerCount}
          onEditPlayer={viewModel.onEditPlayer}
        />
      )}
      {tab === 'reports' && <SeasonReports {...roster} />}
    </Screen>
  );
}

export function SeasonScene({route}: SceneProps<'season'>): ReactElement {
  const {seasonId, tab = 'matches'} = route.params;
  return (
    <QueryScene query={useSeasonRosterQuery(seasonId)}>
      {roster => <SeasonView roster={roster} tab={tab} />}
    </QueryScene>
  );
}
