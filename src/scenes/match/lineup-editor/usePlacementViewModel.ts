import {useState} from 'react';

import type {Player} from 'types/player';
import {translate} from 'i18n';
import {
  benchPlayer,
  clearLineup,
  findEmptySlot,
  placePlayer,
  swapSlots,
  type LineupDraft,
} from 'rules/lineupDraft';
import {getNextRotation, getZoneOfSlot} from 'rules/rotation';

import type {LineupEditor} from './useLineupEditor';

/** The first tap of a two-tap replacement or swap. */
type Selection = {slot?: number; player?: Player};

interface PlacementViewModel {
  prompt: string;
  /** The slot that the next tapped player goes to. */
  targetSlot: number | null;
  selectedPlayerId: string | undefined;
  onPressSlot: (slot: number) => void;
  onPressPlayer: (player: Player) => void;
  onTurn: () => void;
  onClear: () => void;
}

function getPrompt(draft: LineupDraft, {slot, player}: Selection): string {
  if (player) {
    return translate('lineup.prompts.playerSelected', {jersey: player.jersey});
  }
  const targetSlot = slot ?? findEmptySlot(draft);
  if (targetSlot === null) {
    const hasSetter = draft.setterIds.some(id => draft.lineup.includes(id));
    return translate(
      hasSetter ? 'lineup.prompts.change' : 'lineup.prompts.setter',
    );
  }
  return translate(
    draft.lineup[targetSlot]
      ? 'lineup.prompts.slotSelected'
      : 'lineup.prompts.fill',
    {zone: getZoneOfSlot(draft.startRotation, targetSlot)},
  );
}

export function usePlacementViewModel({
  draft,
  onChange,
}: LineupEditor): PlacementViewModel {
  const [selection, setSelection] = useState<Selection>({});
  const targetSlot = selection.slot ?? findEmptySlot(draft);

  const commitDraft = (nextDraft: LineupDraft): void => {
    setSelection({});
    onChange(nextDraft);
  };

  const onPressSlot = (slot: number): void => {
    if (selection.player) {
      commitDraft(placePlayer(draft, slot, selection.player.id));
    } else if (selection.slot === slot) {
      setSelection({});
    } else if (selection.slot !== undefined && draft.lineup[selection.slot]) {
      commitDraft(swapSlots(draft, selection.slot, slot));
    } else {
      setSelection({slot});
    }
  };

  const onPressPlayer = (player: Player): void => {
    const currentSlot = draft.lineup.indexOf(player.id);
    const isPlaced = currentSlot >= 0;
    if (isPlaced && selection.player) {
      onPressSlot(currentSlot);
    } else if (isPlaced && selection.slot === undefined) {
      commitDraft(benchPlayer(draft, player.id));
    } else if (targetSlot !== null) {
      commitDraft(placePlayer(draft, targetSlot, player.id));
    } else {
      setSelection(selection.player?.id === player.id ? {} : {player});
    }
  };

  return {
    prompt: getPrompt(draft, selection),
    targetSlot,
    selectedPlayerId: selection.player?.id,
    onPressSlot,
    onPressPlayer,
    onTurn: () =>
      commitDraft({
        ...draft,
        startRotation: getNextRotation(draft.startRotation),
      }),
    onClear: () => commitDraft(clearLineup(draft)),
  };
}
