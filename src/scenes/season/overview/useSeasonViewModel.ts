import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import {LINEUP_SIZE} from 'rules/rotation';
import type {SceneProps, SeasonTab} from 'scenes/routes';
import type {SeasonRoster} from 'stats/report';

export interface SeasonViewModel {
  /** How many more active players a match needs. */
  missingPlayerCount: number;
  isRosterDialogOpen: boolean;
  onSelectTab: (tab: SeasonTab) => void;
  onCreateMatch: () => void;
  onOpenRoster: () => void;
  onDismissRosterDialog: () => void;
  onAddPlayer: () => void;
  onEditPlayer: (playerId: string) => void;
  onImportRoster: () => void;
  onEditSeason: () => void;
  onBackUpSeason: () => void;
  onBack: () => void;
}

export function useSeasonViewModel({
  season: {id: seasonId},
  players,
}: SeasonRoster): SeasonViewModel {
  const navigation = useNavigation<SceneProps<'season'>['navigation']>();
  const [isRosterDialogOpen, setIsRosterDialogOpen] = useState(false);
  const activePlayerCount = players.filter(({active}) => active).length;
  const missingPlayerCount = Math.max(0, LINEUP_SIZE - activePlayerCount);
  return {
    missingPlayerCount,
    isRosterDialogOpen,
    onSelectTab: tab => navigation.setParams({tab}),
    onCreateMatch: () => {
      if (missingPlayerCount > 0) {
        setIsRosterDialogOpen(true);
      } else {
        navigation.navigate('matchSetup', {seasonId});
      }
    },
    onOpenRoster: () => {
      setIsRosterDialogOpen(false);
      navigation.setParams({tab: 'roster'});
    },
    onDismissRosterDialog: () => setIsRosterDialogOpen(false),
    onAddPlayer: () => navigation.navigate('playerEdit', {seasonId}),
    onEditPlayer: playerId =>
      navigation.navigate('playerEdit', {seasonId, playerId}),
    onImportRoster: () => navigation.navigate('rosterImport', {seasonId}),
    onEditSeason: () => navigation.navigate('seasonEdit', {seasonId}),
    onBackUpSeason: () => navigation.navigate('backup', {seasonId}),
    onBack: navigation.goBack,
  };
}
