import type {Team} from 'types/rally';
import {translate} from 'i18n';
import {useBoard, useLiveView} from 'scenes/match/live/board/context';

interface TeamViewModel {
  name: string;
  setsWonText: string;
  timeoutsLeft: number;
  isServing: boolean;
}

export function useTeamViewModel(team: Team): TeamViewModel {
  return {
    name: useBoard().teamNames[team],
    setsWonText: translate('live.setsWon', {
      count: useLiveView(view => view.scoreboard.setsWon[team]),
    }),
    timeoutsLeft: useLiveView(view => view.scoreboard.timeoutsLeft[team]),
    isServing: useLiveView(
      view => view.servingTeam === team && view.setEnd === null,
    ),
  };
}
