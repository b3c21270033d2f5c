import {useNavigation} from '@react-navigation/native';
import {useDeferredValue, useMemo, useState} from 'react';

import type {MatchState} from 'types/state';
import {useMatchState, type OpenMatch} from 'context/match';
import type {SceneNavigation} from 'scenes/routes';
import {analyzeMatch} from 'stats/analyzeMatch';
import {buildMatchReport, buildSetReport, type Report} from 'stats/report';

interface ReportsViewModel {
  state: MatchState;
  report: Report;
  /** Undefined for the whole match. */
  setIndex: number | undefined;
  onSelectSet: (setIndex: number | undefined) => void;
  onOpenLive: () => void;
  onOpenRallyLog: () => void;
  onOpenExport: () => void;
  onOpenSettings: () => void;
  onBack: () => void;
}

export function useReportsViewModel({
  recorder,
  season,
  players,
}: OpenMatch): ReportsViewModel {
  const navigation = useNavigation<SceneNavigation>();
  const state = useMatchState(recorder);
  const matchId = state.log.match.id;
  const [selectedSetIndex, setSelectedSetIndex] = useState<number>();
  const match = useMemo(() => analyzeMatch(state), [state]);
  const selectedSet = match.sets.find(
    set => set.state.log.index === selectedSetIndex,
  );
  const setIndex = selectedSet?.state.log.index;
  const report = useMemo(
    () =>
      selectedSet
        ? buildSetReport({season, players}, match, selectedSet)
        : buildMatchReport({season, players}, match),
    [season, players, match, selectedSet],
  );
  return {
    state,
    // The tapped set is marked at once, and its report follows.
    report: useDeferredValue(report),
    setIndex,
    onSelectSet: setSelectedSetIndex,
    // popTo removes this scene, which would otherwise recount the match on every tap on Live.
    onOpenLive: () => navigation.popTo('live', {matchId}),
    onOpenRallyLog: () => navigation.navigate('rallyLog', {matchId, setIndex}),
    onOpenExport: () =>
      navigation.navigate('export', {seasonId: season.id, matchId}),
    onOpenSettings: () => navigation.navigate('matchSettings', {matchId}),
    onBack: navigation.goBack,
  };
}
