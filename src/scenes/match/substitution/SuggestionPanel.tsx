import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {PlayersById} from 'types/player';
import {CompactPanel} from 'components/CompactPanel';
import {MaxFontScaleContext, Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {formatPlayerId, getShortName} from 'formatting/names';
import {translate} from 'i18n';
import type {SubstitutionPair} from 'rules/substitutions';
import type {SubstitutionSuggestion} from 'rules/substitutionSuggestions';

import {MAX_TILE_FONT_SCALE, useStyles} from './styles';

interface SuggestionPanelProps {
  /** Likeliest first. */
  suggestions: readonly SubstitutionSuggestion[];
  playersById: PlayersById;
  onSelect: (pair: SubstitutionPair) => void;
}

export function SuggestionPanel({
  suggestions,
  playersById,
  onSelect,
}: SuggestionPanelProps): ReactElement {
  const styles = useStyles();
  const renderPlayer = (
    playerId: string,
    direction: 'out' | 'in',
  ): ReactElement => {
    const player = playersById.get(playerId);
    return (
      <View style={styles.pairPlayer}>
        <View style={styles.pairJersey}>
          <Text variant="figure">{player?.jersey}</Text>
          <Text variant="button" style={styles[`${direction}Label`]}>
            {translate(`substitution.${direction}`)}
          </Text>
        </View>
        <Text variant="caption" numberOfLines={1} style={styles.name}>
          {player && getShortName(player)}
        </Text>
      </View>
    );
  };
  const renderSuggestion = (
    {outId, inId, reason, refusal}: SubstitutionSuggestion,
    index: number,
  ): ReactElement => (
    <View key={`${outId} ${inId}`} style={styles.suggestionCell}>
      <Touchable
        aria-label={translate('substitution.pair', {
          inPlayer: formatPlayerId(inId, playersById),
          outPlayer: formatPlayerId(outId, playersById),
        })}
        onPress={() => onSelect({outId, inId})}
        style={[
          styles.tile,
          styles.suggestionTile,
          index === 0 && styles.likeliestTile,
          refusal !== null && styles.refusedTile,
        ]}>
        <View style={styles.pair}>
          {renderPlayer(outId, 'out')}
          <View style={styles.pairDivider} />
          {renderPlayer(inId, 'in')}
        </View>
        <Text variant="label" tone={refusal ? 'muted' : 'gold'} align="center">
          {translate(
            `substitution.suggestions.${refusal ? 'refused' : reason}`,
          )}
        </Text>
      </Touchable>
    </View>
  );
  return (
    <CompactPanel title={translate('substitution.suggestions.title')}>
      <MaxFontScaleContext value={MAX_TILE_FONT_SCALE}>
        <View style={styles.grid}>{suggestions.map(renderSuggestion)}</View>
      </MaxFontScaleContext>
    </CompactPanel>
  );
}
