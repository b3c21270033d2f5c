import {useState} from 'react';

import type {Player} from 'types/player';
import type {SetSetup} from 'types/set';
import {translate} from 'i18n';
import {
  completeLineup,
  limitLiberos,
  listPlacedIds,
  type LineupDraft,
} from 'rules/lineupDraft';
import {LINEUP_SIZE} from 'rules/rotation';

/** The state that `LineupPanel` and `ServePanel` edit together. */
export interface LineupEditor {
  players: readonly Player[];
  liberoLimit: number;
  draft: LineupDraft;
  isDirty: boolean;
  /** Null while `draft` is incomplete. */
  setup: SetSetup | null;
  incompleteReason: string | null;
  onChange: (draft: LineupDraft) => void;
}

function describeIncompleteDraft(
  draft: LineupDraft,
  playerCount: number,
): string | null {
  const emptySlotCount = LINEUP_SIZE - listPlacedIds(draft).length;
  if (playerCount < LINEUP_SIZE) {
    return translate('season.shortRoster.title');
  }
  if (emptySlotCount === LINEUP_SIZE) {
    return translate('lineup.incomplete.noPlayers');
  }
  if (emptySlotCount > 0) {
    return translate('lineup.incomplete.players', {count: emptySlotCount});
  }
  return draft.firstServer === null
    ? translate('lineup.incomplete.toss')
    : null;
}

export function useLineupEditor(
  initialDraft: LineupDraft,
  players: readonly Player[],
  liberoLimit: number,
): LineupEditor {
  const [editedDraft, setEditedDraft] = useState<LineupDraft | null>(null);
  const draft = limitLiberos(editedDraft ?? initialDraft, liberoLimit);
  return {
    players,
    liberoLimit,
    draft,
    isDirty: editedDraft !== null,
    setup: completeLineup(draft),
    incompleteReason: describeIncompleteDraft(draft, players.length),
    onChange: setEditedDraft,
  };
}
