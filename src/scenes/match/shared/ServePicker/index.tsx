import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {PlayersById} from 'types/player';
import {TEAMS, type Team} from 'types/rally';
import type {SetSnapshot} from 'types/state';
import {ChoiceGroup} from 'components/ChoiceGroup';
import {CourtGrid} from 'components/CourtGrid';
import {MaxFontScaleContext, Text} from 'components/Text';
import {getShortName} from 'formatting/names';
import {translate} from 'i18n';
import {getZoneOccupantId} from 'rules/libero';
import {ROTATIONS, SERVING_ZONE} from 'rules/rotation';

import {useStyles} from './styles';

export interface ServeSelection {
  servingTeam: Team;
  rotation: number;
}

interface ServePickerProps {
  value: ServeSelection;
  onChange: (value: ServeSelection) => void;
  /** Supplies the line-up and the libero; `value` replaces its serve and rotation. */
  snapshot: SetSnapshot;
  playersById: PlayersById;
  teamNames: Record<Team, string>;
}

/** Picks who serves and our rotation, with a small court to compare against the real one. */
export function ServePicker({
  value,
  onChange,
  snapshot,
  playersById,
  teamNames,
}: ServePickerProps): ReactElement {
  const styles = useStyles();
  const {servingTeam, rotation} = value;
  const renderZone = (zone: number): ReactElement => {
    const player = playersById.get(
      getZoneOccupantId({...snapshot, servingTeam, rotation}, zone),
    );
    const isServing = servingTeam === 'us' && zone === SERVING_ZONE;
    return (
      <View
        testID={`serve-picker-zone-${zone}`}
        style={[styles.zone, isServing && styles.servingZone]}>
        <Text variant="title" align="center">
          {player?.jersey}
        </Text>
        <Text variant="caption" align="center" numberOfLines={1}>
          {isServing
            ? translate('touches.serves')
            : player && getShortName(player)}
        </Text>
      </View>
    );
  };
  return (
    <View style={styles.picker}>
      <View style={styles.choices}>
        <ChoiceGroup
          label={translate('touches.serving')}
          options={TEAMS.map(team => ({value: team, label: teamNames[team]}))}
          value={servingTeam}
          onSelect={team => onChange({servingTeam: team, rotation})}
        />
        <ChoiceGroup<number>
          label={translate('touches.rotation')}
          options={ROTATIONS.map(number => ({
            value: number,
            label: String(number),
          }))}
          value={rotation}
          onSelect={number => onChange({servingTeam, rotation: number})}
        />
      </View>
      <MaxFontScaleContext value={1}>
        <CourtGrid renderZone={renderZone} style={styles.court} />
      </MaxFontScaleContext>
    </View>
  );
}
