import Volleyball from 'lucide-react-native/icons/volleyball';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {SIDES} from 'types/set';
import {ChoiceGroup} from 'components/ChoiceGroup';
import {Panel} from 'components/Panel';
import {Text} from 'components/Text';
import {colors} from 'configuration/colors';
import {formatPlayer} from 'formatting/names';
import {translate} from 'i18n';
import {findFirstServingSlot} from 'rules/lineupDraft';
import {FieldRow} from 'scenes/match/form-screen/FieldRow';
import {useTokens} from 'theme';

import type {EditorPanelProps} from './LineupPanel';
import {useStyles} from './styles';
import {TEAM_OPTIONS} from './teamOptions';
import type {LineupEditor} from './useLineupEditor';

const SIDE_OPTIONS = SIDES.map(value => ({
  value,
  label: translate(`lineup.serve.sides.${value}`),
}));

function describeOurFirstServer({draft, players}: LineupEditor): string {
  const slot = findFirstServingSlot(draft);
  if (slot === null || draft.firstServer === null) {
    return translate('lineup.serve.tossHint');
  }
  const player = players.find(({id}) => id === draft.lineup[slot]);
  return player
    ? translate(`lineup.serve.ourFirstServer.${draft.firstServer}`, {
        player: formatPlayer(player),
      })
    : translate(`lineup.serve.ourFirstZone.${draft.firstServer}`);
}

export function ServePanel({
  editor,
  isMidSet = false,
}: EditorPanelProps): ReactElement {
  const styles = useStyles();
  const {iconSize} = useTokens();
  const {draft, onChange} = editor;
  return (
    <Panel>
      <FieldRow>
        <ChoiceGroup
          label={translate(
            isMidSet
              ? 'lineup.serve.currentServer'
              : 'lineup.serve.firstServer',
          )}
          options={TEAM_OPTIONS}
          value={draft.firstServer ?? undefined}
          onSelect={firstServer => onChange({...draft, firstServer})}
        />
        <ChoiceGroup
          label={translate('lineup.serve.ourSide')}
          options={SIDE_OPTIONS}
          value={draft.ourSide}
          onSelect={ourSide => onChange({...draft, ourSide})}
        />
      </FieldRow>
      <View style={styles.row}>
        <Volleyball size={iconSize} color={colors.gold} aria-hidden />
        <Text
          variant="bodyStrong"
          accessibilityLiveRegion="polite"
          style={styles.fill}>
          {describeOurFirstServer(editor)}
        </Text>
      </View>
    </Panel>
  );
}
