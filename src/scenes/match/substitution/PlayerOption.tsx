import type {ReactElement} from 'react';

import type {Player} from 'types/player';
import {MaxFontScaleContext, Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {formatPlayer, getShortName} from 'formatting/names';
import {translate} from 'i18n';

import {MAX_TILE_FONT_SCALE, useStyles} from './styles';

interface PlayerOptionProps {
  player: Player;
  direction: 'out' | 'in';
  /** Marks a libero, or the player whom one is replacing. */
  liberoLabel: string | undefined;
  selected: boolean;
  onSelect: (playerId: string) => void;
}

export function PlayerOption({
  player,
  direction,
  liberoLabel,
  selected,
  onSelect,
}: PlayerOptionProps): ReactElement {
  const styles = useStyles();
  const badgeLabel = selected
    ? translate(`substitution.${direction}`)
    : liberoLabel;
  return (
    <MaxFontScaleContext value={MAX_TILE_FONT_SCALE}>
      <Touchable
        role="radio"
        aria-checked={selected}
        aria-label={formatPlayer(player)}
        accessibilityHint={liberoLabel}
        onPress={() => onSelect(player.id)}
        style={[
          styles.tile,
          styles.playerTile,
          liberoLabel !== undefined && styles.liberoTile,
          selected && styles[`${direction}Tile`],
        ]}>
        <Text variant="figure">{player.jersey}</Text>
        <Text
          variant="caption"
          tone={selected ? 'normal' : 'muted'}
          numberOfLines={1}
          style={styles.name}>
          {getShortName(player)}
        </Text>
        {badgeLabel !== undefined && (
          <Text
            variant="button"
            tone="onLight"
            numberOfLines={1}
            style={[
              styles.badge,
              selected ? styles[`${direction}Badge`] : styles.liberoBadge,
            ]}>
            {badgeLabel}
          </Text>
        )}
      </Touchable>
    </MaxFontScaleContext>
  );
}
