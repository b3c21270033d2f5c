import {memo, type ReactElement} from 'react';
import {View} from 'react-native';

import type {PassRating} from 'types/rally';
import {Text} from 'components/Text';
import {translate} from 'i18n';
import {useBoard, useLiveView} from 'scenes/match/live/board/context';
import {TapPad} from 'scenes/match/shared/TapPad';

import {useStyles} from './styles';

export function getRatingControlId(rating: PassRating): string {
  return `rating-${rating}`;
}

const RatingPad = memo(function RatingPadView({
  rating,
}: {
  rating: PassRating;
}): ReactElement {
  const styles = useStyles();
  const {controller} = useBoard();
  const isEnabled = useLiveView(view => view.ratingPrompt !== null);
  const isSelected = useLiveView(view => view.ratingPrompt?.rating === rating);
  return (
    <TapPad
      controlId={getRatingControlId(rating)}
      accessibilityLabel={translate('live.rating.option', {rating})}
      tone={isSelected ? 'light' : 'dark'}
      disabled={!isEnabled}
      selected={isSelected}
      onPress={() => controller.dispatch({type: 'ratePass', rating})}
      faceStyle={isEnabled && !isSelected && styles.promptingFace}>
      <Text variant="title" tone={isSelected ? 'onLight' : 'normal'}>
        {rating}
      </Text>
    </TapPad>
  );
});

function RatingLabel(): ReactElement {
  const styles = useStyles();
  const {playersById} = useBoard();
  const prompt = useLiveView(view => view.ratingPrompt);
  const endingsOnly = useLiveView(view => view.match.endingsOnly);
  const getLabel = (): string => {
    if (prompt === null) {
      return translate(
        endingsOnly ? 'live.menu.endingsOnly' : 'live.rating.idle',
      );
    }
    if (prompt.passerId === null) {
      return translate('live.rating.theirs');
    }
    return translate('live.rating.ours', {
      jersey:
        playersById.get(prompt.passerId)?.jersey ??
        translate('touches.unknownJersey'),
    });
  };
  return (
    <Text
      variant="label"
      tone={prompt ? 'gold' : 'muted'}
      align="center"
      style={styles.label}>
      {getLabel()}
    </Text>
  );
}

export function RatingStrip(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      <RatingLabel />
      <View style={styles.pair}>
        <RatingPad rating={3} />
        <RatingPad rating={2} />
      </View>
      <View style={styles.pair}>
        <RatingPad rating={1} />
        <RatingPad rating={0} />
      </View>
    </View>
  );
}
