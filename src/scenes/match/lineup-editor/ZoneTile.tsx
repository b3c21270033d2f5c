import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Volleyball from 'lucide-react-native/icons/volleyball';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {Player} from 'types/player';
import {MaxFontScaleContext, Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {colors} from 'configuration/colors';
import {formatPlayer, getShortName} from 'formatting/names';
import {translate} from 'i18n';
import type {LineupDraft} from 'rules/lineupDraft';
import {useTokens} from 'theme';

import {useStyles} from './styles';

/** The court's cells do not grow with their text. */
const MAX_FONT_SCALE = 1.15;

interface ZoneTileProps {
  zone: number;
  player: Player | undefined;
  draft: LineupDraft;
  servesFirst: boolean;
  selected: boolean;
  onPress: () => void;
}

export function ZoneTile({
  zone,
  player,
  draft: {setterIds, liberoIds, liberoForIds},
  servesFirst,
  selected,
  onPress,
}: ZoneTileProps): ReactElement {
  const styles = useStyles();
  const {iconSize} = useTokens();
  const label = translate(
    selected ? 'lineup.court.selectedZoneLabel' : 'lineup.court.zoneLabel',
    {
      zone,
      player: player ? formatPlayer(player) : translate('lineup.court.empty'),
    },
  );
  return (
    <MaxFontScaleContext value={MAX_FONT_SCALE}>
      <Touchable
        aria-label={label}
        onPress={onPress}
        style={[
          styles.tile,
          styles.fill,
          !player && styles.emptyTile,
          selected && styles.selectedTile,
        ]}>
        {player ? (
          <>
            <Text variant="figure">{player.jersey}</Text>
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {getShortName(player)}
            </Text>
            <View style={[styles.marks, styles.leftMarks]}>
              <Text variant="label" tone="muted">
                {zone}
              </Text>
              {servesFirst && (
                <Volleyball
                  size={iconSize - 2}
                  color={colors.gold}
                  aria-hidden
                />
              )}
            </View>
            <View style={[styles.marks, styles.rightMarks]}>
              {setterIds.includes(player.id) && (
                <Text variant="label">
                  {translate('lineup.court.setterMark')}
                </Text>
              )}
              {liberoIds.length > 0 && liberoForIds.includes(player.id) && (
                <>
                  <Text variant="label" style={styles.liberoMark}>
                    {translate('lineup.court.liberoMark')}
                  </Text>
                  <ArrowLeftRight
                    size={iconSize - 6}
                    color={colors.libero}
                    aria-hidden
                  />
                </>
              )}
            </View>
          </>
        ) : (
          <Text variant="bodyStrong" tone={selected ? 'gold' : 'muted'}>
            {translate('lineup.court.zone', {zone})}
          </Text>
        )}
      </Touchable>
    </MaxFontScaleContext>
  );
}
