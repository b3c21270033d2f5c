import {memo, type ReactElement} from 'react';

import type {Team} from 'types/rally';
import {TapPad} from 'components/TapPad';
import {Text} from 'components/Text';
import {useBoard} from 'scenes/match/live/board/context';

import {useStyles} from './styles';

interface TouchChipProps {
  title: string;
  caption: string;
  team: Team;
  targetIndex: number;
  isImplied: boolean;
}

export const TouchChip = memo(function TouchChipView({
  title,
  caption,
  team,
  targetIndex,
  isImplied,
}: TouchChipProps): ReactElement {
  const styles = useStyles();
  const {onEditTouch} = useBoard();
  return (
    <TapPad
      controlId="touch"
      accessibilityLabel={`${title} ${caption}`}
      onPress={() => onEditTouch(targetIndex)}
      faceStyle={[styles[team], isImplied && styles.impliedFace]}>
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
    </TapPad>
  );
});
