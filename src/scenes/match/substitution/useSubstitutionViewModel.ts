import {useState} from 'react';

import type {Player, PlayersById} from 'types/player';
import type {Refusal} from 'types/refusal';
import {usePlayersById} from 'context/match';
import {describeAllowances} from 'formatting/allowances';
import {createLiberoAction} from 'operations/liberoChange';
import {checkLiberoReplacement} from 'rules/libero';
import {
  checkSubstitution,
  countSubstitutionsLeft,
  type SubstitutionPair,
} from 'rules/substitutions';
import {
  suggestSubstitutions,
  type SubstitutionSuggestion,
} from 'rules/substitutionSuggestions';
import {countTimeoutsLeft} from 'rules/timeouts';
import type {LiveSet} from 'scenes/match/shared/LiveSetScene';

const MAX_SUGGESTION_COUNT = 6;

type DialogName = 'injury' | 'newPlayer';

export interface SubstitutionViewModel {
  subtitle: string;
  playersById: PlayersById;
  suggestions: SubstitutionSuggestion[];
  benchPlayers: Player[];
  outId: string | null;
  inId: string | null;
  /** Null until both players are selected. */
  selectedPair: SubstitutionPair | null;
  /** True when `inId` is a libero, whose entry is a libero change and uses no substitution. */
  isLiberoChange: boolean;
  /** Why `onConfirm` is not allowed for `selectedPair`. */
  refusal: Refusal | null;
  dialogName: DialogName | null;
  onSelectOut: (playerId: string) => void;
  onSelectIn: (playerId: string) => void;
  onConfirm: (pair: SubstitutionPair) => void;
  onSubstitute: (pair: SubstitutionPair) => void;
  onSubstituteInjured: (pair: SubstitutionPair) => void;
  onPlayerAdded: (playerId: string) => void;
  onOpenDialog: (name: DialogName) => void;
  onCloseDialog: () => void;
}

export function useSubstitutionViewModel({
  players,
  state,
  set,
  dispatchAndLeave,
}: LiveSet): SubstitutionViewModel {
  const playersById = usePlayersById(players);
  const [outId, setOutId] = useState<string | null>(null);
  const [inId, setInId] = useState<string | null>(null);
  const [dialogName, setDialogName] = useState<DialogName | null>(null);
  const {rules} = state.log.match;
  const {current, log} = set;
  const selectedPair = outId !== null && inId !== null ? {outId, inId} : null;
  const isLiberoChange = inId !== null && log.liberoIds.includes(inId);
  const checkPair = (pair: SubstitutionPair): Refusal | null =>
    isLiberoChange
      ? checkLiberoReplacement(current, rules, pair.outId)
      : checkSubstitution(set, rules, {...pair, injury: false});
  const offCourtPlayers = players.filter(
    ({id, active}) => active && !current.lineup.includes(id),
  );

  const dispatchSubstitution = (
    pair: SubstitutionPair,
    injury: boolean,
  ): void => {
    // Selecting a suggested pair is what shows its refusal, if it has one.
    setOutId(pair.outId);
    setInId(pair.inId);
    dispatchAndLeave({
      type: 'substitutePlayer',
      outId: pair.outId,
      inId: pair.inId,
      injury,
    });
  };

  return {
    subtitle: describeAllowances(
      countSubstitutionsLeft(current, rules),
      countTimeoutsLeft(current, rules, 'us'),
    ),
    playersById,
    suggestions: suggestSubstitutions(state, set)
      .filter(suggestion => playersById.get(suggestion.inId)?.active)
      .slice(0, MAX_SUGGESTION_COUNT),
    benchPlayers: [
      ...offCourtPlayers.filter(({id}) => !log.liberoIds.includes(id)),
      ...offCourtPlayers.filter(({id}) => log.liberoIds.includes(id)),
    ],
    outId,
    inId,
    selectedPair,
    isLiberoChange,
    refusal: selectedPair && checkPair(selectedPair),
    dialogName,
    onSelectOut: setOutId,
    onSelectIn: setInId,
    onConfirm: pair =>
      isLiberoChange
        ? dispatchAndLeave(
            createLiberoAction(
              pair.inId,
              pair.outId,
              current.lineup,
              playersById,
            ),
          )
        : dispatchSubstitution(pair, false),
    onSubstitute: pair => dispatchSubstitution(pair, false),
    onSubstituteInjured: pair => dispatchSubstitution(pair, true),
    onPlayerAdded: playerId => {
      setInId(playerId);
      setDialogName(null);
    },
    onOpenDialog: setDialogName,
    onCloseDialog: () => setDialogName(null),
  };
}
