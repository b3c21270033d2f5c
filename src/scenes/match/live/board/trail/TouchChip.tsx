import {memo, type ReactElement} from 'react';

import type {Team} from 'types/rally';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useBoard} from 'scenes/match/live/board/context';
import {useRecordingControl} from 'scenes/match/shared/TapPad/useRecordingControl';

import {useStyles} from './styles';

interface TouchChipProps {
  title: string;
  caption: string;
  team: Team;
  targetIndex: number;
  isImplied: boolean;
}

/** Most taps add a chip, so it is a plain button: a `TapPad` would create a gesture handler each time. */
export const TouchChip = memo(function TouchChipView({
  title,
  caption,
  team,
  targetIndex,
  isImplied,
}: TouchChipProps): ReactElement {
  const styles = useStyles();
  const {onEditTouch} = useBoard();
  const {runPress} = useRecordingControl('touch');
  return (
    <Touchable
      aria-label={`${title} ${caption}`}
      onPress={() => runPress(() => onEditTouch(targetIndex))}
      style={[styles.chip, styles[team], isImplied && styles.impliedChip]}>
      <Text variant="button" numberOfLines={1}>
        {title}
      </Text>
      <Text
        variant="caption"
        tone="muted"
        numberOfLines={1}
        style={styles.kind}>
        {caption}
      </Text>
    </Touchable>
  );
});
