import {useMemo} from 'react';

import type {MatchRules} from 'types/match';
import type {Player} from 'types/player';
import {TEAMS, type Team} from 'types/rally';
import type {SetState} from 'types/state';
import {usePlayersById} from 'context/match';
import {
  describeMomentum,
  describeOpponentKills,
  describeReception,
  describeScorers,
  type FactText,
} from 'formatting/setFacts';
import {translate} from 'i18n';
import {
  countSubstitutionsLeft,
  countSubstitutionsUsed,
} from 'rules/substitutions';
import {countTimeoutsLeft} from 'rules/timeouts';
import {analyzeSet} from 'stats/analyzeMatch';
import {buildSetFactSheet} from 'stats/setFacts';
import type {SpotRecord} from 'stats/totals';

export interface FactSource {
  set: SetState;
  rules: MatchRules;
  players: readonly Player[];
}

export interface Allowance {
  label: string;
  count: number;
}

interface FactCardViewModel {
  momentum: FactText;
  runTeam: Team | undefined;
  reception: FactText;
  scorers: FactText;
  opponentKills: FactText;
  killSpots: readonly SpotRecord[];
  /** Substitutions and timeouts: those left in a live set, those used in a finished one. */
  allowances: Allowance[];
}

function listAllowances(
  {current, status}: SetState,
  rules: MatchRules,
): Allowance[] {
  if (status === 'final') {
    return [
      {
        label: translate('timeout.used.substitutions'),
        count: countSubstitutionsUsed(current),
      },
      ...TEAMS.map(team => ({
        label: translate(`timeout.used.${team}`),
        count: current.timeoutCounts[team],
      })),
    ];
  }
  return [
    {
      label: translate('timeout.left.substitutions'),
      count: countSubstitutionsLeft(current, rules),
    },
    ...TEAMS.map(team => ({
      label: translate(`timeout.left.${team}`),
      count: countTimeoutsLeft(current, rules, team),
    })),
  ];
}

export function useFactCardViewModel({
  set,
  rules,
  players,
}: FactSource): FactCardViewModel {
  const playersById = usePlayersById(players);
  const {momentum, reception, scorers, opponentKills} = useMemo(
    () => buildSetFactSheet(analyzeSet(set, rules)),
    [set, rules],
  );
  return {
    momentum: describeMomentum(momentum, set.status),
    runTeam: momentum?.isRun ? momentum.leadingTeam : undefined,
    reception: describeReception(reception, playersById),
    scorers: describeScorers(scorers, playersById),
    opponentKills: describeOpponentKills(opponentKills),
    killSpots: opponentKills.spots,
    allowances: listAllowances(set, rules),
  };
}
