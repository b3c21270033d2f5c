import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';

import type {SetScoring, TeamCounts} from 'types/match';
import type {PlayersById} from 'types/player';
import type {Team} from 'types/rally';
import {usePlayersById} from 'context/match';
import {formatPlayerId, getTeamNames} from 'formatting/names';
import {formatScore} from 'formatting/numbers';
import {translate} from 'i18n';
import {applyMissedPoints, classifyScore} from 'rules/catchUp';
import {getServerId} from 'rules/libero';
import {findOpenRally} from 'rules/selectors';
import type {LiveSet} from 'scenes/match/shared/LiveSetScene';
import type {ServeSelection} from 'scenes/match/shared/ServePicker';
import type {SceneNavigation} from 'scenes/routes';
import {useDiscardGuard} from 'scenes/shared/useDiscardGuard';

import {useScoreDraft, type ScoreField} from './useScoreDraft';

interface ScoreDescription {
  confirmLabel: string;
  /** Not null when the set's scoring rules out the entered score. */
  scoreWarning: string | null;
}

export interface CatchUpViewModel extends ScoreDescription {
  subtitle: string;
  teamNames: Record<Team, string>;
  playersById: PlayersById;
  scoreFields: Record<Team, ScoreField>;
  serve: ServeSelection;
  serverName: string;
  hasChanges: boolean;
  isSetOver: boolean;
  lowersScore: boolean;
  voidsOpenRally: boolean;
  canConfirm: boolean;
  discardDialog: ReactElement | null;
  onChangeServe: (serve: ServeSelection) => void;
  onConfirm: () => void;
  onOpenSettings: () => void;
  onOpenRallyLog: () => void;
}

function describeScore(
  score: TeamCounts | null,
  scoring: SetScoring,
): ScoreDescription {
  if (score === null) {
    return {
      confirmLabel: translate('catchUp.scoreboard.confirm'),
      scoreWarning: null,
    };
  }
  const status = classifyScore(score, scoring);
  const values = {
    score: formatScore(score.us, score.them),
    target: scoring.target,
  };
  return {
    confirmLabel: translate(
      status === 'endsSet'
        ? 'catchUp.scoreboard.confirmSetEnd'
        : 'catchUp.scoreboard.confirmScore',
      values,
    ),
    scoreWarning:
      status === 'pastSetEnd'
        ? translate('catchUp.scoreboard.pastSetEnd', values)
        : null,
  };
}

export function useCatchUpViewModel({
  season,
  players,
  state,
  set,
  dispatchAndLeave,
}: LiveSet): CatchUpViewModel {
  const navigation = useNavigation<SceneNavigation>();
  const playersById = usePlayersById(players);
  const {match} = state.log;
  const {current} = set;
  const {fields, pointWinners} = useScoreDraft({
    us: current.usScore,
    them: current.themScore,
  });
  // A serve read off the court outranks the one predicted from the added points.
  const [selectedServe, setSelectedServe] = useState<ServeSelection | null>(
    null,
  );
  const {servingTeam, rotation} =
    selectedServe ?? applyMissedPoints(current, pointWinners);
  const serve = {servingTeam, rotation};

  const {us, them} = fields;
  const score =
    us.value === undefined || them.value === undefined
      ? null
      : {us: us.value, them: them.value};
  const scoreDescription = describeScore(score, set.scoring);
  const isScoreChanged = us.change !== 0 || them.change !== 0;
  const isServeChanged =
    servingTeam !== current.servingTeam || rotation !== current.rotation;
  const isSetOver = set.status === 'final';
  const hasChanges = isScoreChanged || (isServeChanged && !isSetOver);
  const discardGuard = useDiscardGuard(hasChanges);

  const onConfirm = (): void => {
    discardGuard.allowLeaving();
    // Unlike a score adjustment, a rotation fix keeps the rally in progress.
    dispatchAndLeave(
      score && isScoreChanged
        ? {
            type: 'adjustScore',
            usScore: score.us,
            themScore: score.them,
            ...serve,
          }
        : {type: 'fixRotation', ...serve},
    );
  };

  return {
    ...scoreDescription,
    subtitle: translate('catchUp.subtitle', {
      number: set.log.index + 1,
      score: formatScore(current.usScore, current.themScore),
    }),
    teamNames: getTeamNames(season, match.opponent),
    playersById,
    scoreFields: fields,
    serve,
    serverName:
      servingTeam === 'us'
        ? formatPlayerId(getServerId({...current, ...serve}), playersById)
        : match.opponent,
    hasChanges,
    isSetOver,
    lowersScore: us.change < 0 || them.change < 0,
    voidsOpenRally: isScoreChanged && findOpenRally(set) !== null,
    canConfirm:
      hasChanges && score !== null && scoreDescription.scoreWarning === null,
    discardDialog: discardGuard.dialog,
    onChangeServe: setSelectedServe,
    onConfirm,
    onOpenSettings: () =>
      navigation.navigate('matchSettings', {matchId: match.id}),
    onOpenRallyLog() {
      discardGuard.allowLeaving();
      navigation.replace('rallyLog', {matchId: match.id});
    },
  };
}
