import type {ReactElement} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';

import type {Outcome, Rally, Team} from 'types/rally';
import type {ButtonTone} from 'components/Button/styles';
import {translate} from 'i18n';
import {getPointWinner} from 'rules/outcomes';
import {LabeledPad} from 'scenes/match/shared/TapPad/LabeledPad';

import {useStyles} from './styles';

interface OutcomeGridProps {
  servingTeam: Team;
  enabledOutcomes: readonly Outcome[];
  /** Shows the whole grid as disabled without rendering its pads again. `onSelect` must ignore presses meanwhile. */
  isLocked?: boolean;
  /** For an editor; leave it out when a press ends the rally. */
  selectedOutcome?: Rally['outcome'];
  onSelect: (outcome: Outcome) => void;
  style?: StyleProp<ViewStyle>;
}

/** Filtered by winner, this puts Ace and Serve Error second in their rows, so only they trade places. */
const COLUMN_ORDER: Outcome[] = [
  'kill',
  'error',
  'ace',
  'serveError',
  'block',
  'blocked',
  'opponentError',
  'opponentPoint',
];

/** Our points in a green row, theirs in a red row. */
export function OutcomeGrid({
  servingTeam,
  enabledOutcomes,
  isLocked = false,
  selectedOutcome,
  onSelect,
  style,
}: OutcomeGridProps): ReactElement {
  const styles = useStyles();
  const renderRow = (winner: Team, tone: ButtonTone): ReactElement => (
    <View style={styles.row}>
      {COLUMN_ORDER.filter(
        outcome => getPointWinner(outcome, servingTeam) === winner,
      ).map((outcome, columnIndex) => (
        <LabeledPad
          key={columnIndex}
          controlId={outcome}
          label={translate(`volleyball.outcomes.${outcome}`)}
          tone={tone}
          disabled={!enabledOutcomes.includes(outcome)}
          selected={
            selectedOutcome === undefined
              ? undefined
              : outcome === selectedOutcome
          }
          faceStyle={outcome === selectedOutcome && styles.selectedFace}
          onPress={onSelect}
        />
      ))}
    </View>
  );
  return (
    // A collapsable view would be created and removed natively with each lock.
    <View
      collapsable={false}
      aria-disabled={isLocked}
      style={[styles.grid, isLocked && styles.lockedGrid, style]}>
      {renderRow('us', 'green')}
      {renderRow('them', 'accent')}
    </View>
  );
}
