import BetweenHorizontalStart from 'lucide-react-native/icons/between-horizontal-start';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {ClassifiedTouch} from 'types/analysis';
import {IconButton} from 'components/IconButton';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {translate} from 'i18n';
import {findRatingTargetIndex} from 'rules/rally/annotations';
import type {RallyEditViewModel} from 'scenes/match/rally-edit/useRallyEditViewModel';

import {useStyles} from './styles';
import {formatTouchFacts, formatTouchName} from './touchText';

interface TouchRowProps {
  viewModel: RallyEditViewModel;
  touch: ClassifiedTouch;
  targetIndex: number;
}

export function TouchRow({
  viewModel,
  touch,
  targetIndex,
}: TouchRowProps): ReactElement {
  const styles = useStyles();
  const {analysis, removeTouch} = viewModel.draft;
  const {touchIndex, team, kind} = touch;
  const name = formatTouchName(touch, viewModel.match.playersById);
  const isRatable = targetIndex === findRatingTargetIndex(analysis);
  const facts = formatTouchFacts(touch, isRatable);
  return (
    <View style={styles.row}>
      <Touchable
        onPress={() => viewModel.onOpenTouch(targetIndex)}
        style={[
          styles.touch,
          styles[team],
          touchIndex === null && styles.impliedTouch,
        ]}>
        <Text variant="bodyStrong">{name}</Text>
        {facts ? (
          <Text variant="caption" tone="muted">
            {facts}
          </Text>
        ) : null}
      </Touchable>
      <View style={styles.buttonCell}>
        {kind !== 'serve' && (
          <IconButton
            icon={BetweenHorizontalStart}
            label={translate('rallyLog.editor.insertBefore', {touch: name})}
            onPress={() => viewModel.onInsertBefore(targetIndex)}
          />
        )}
      </View>
      <View style={styles.buttonCell}>
        {touchIndex !== null && (
          <IconButton
            icon={X}
            label={translate('rallyLog.editor.remove', {touch: name})}
            onPress={() => removeTouch(touchIndex)}
          />
        )}
      </View>
    </View>
  );
}
