import {memo, useState, type ReactElement} from 'react';
import {View} from 'react-native';

import {formatToucher, formatTouchKind} from 'formatting/touches';
import {translate} from 'i18n';
import {useBoard, useLiveView} from 'scenes/match/live/board/context';
import {useTokens} from 'theme';

import {countHiddenTouches} from './overflow';
import {Shortcut} from './Shortcut';
import {MIN_CHIP_WIDTHS, useStyles} from './styles';
import {TouchChip} from './TouchChip';

const MIN_SLOT_COUNT = 4;

const EmptySlot = memo(function EmptySlotView(): ReactElement {
  return <View style={useStyles().emptySlot} />;
});

/** Shows the newest touches that fit. The first slot then stands for the earlier ones. */
function TouchChips({slotCount}: {slotCount: number}): ReactElement[] {
  const {playersById} = useBoard();
  const trail = useLiveView(view => view.trail);
  const hiddenCount = countHiddenTouches(trail.length, slotCount);
  const slotTouches = trail.slice(-slotCount);
  return Array.from({length: slotCount}, (_value, slotIndex) => {
    const touch = slotTouches[slotIndex];
    if (touch === undefined) {
      return <EmptySlot key={slotIndex} />;
    }
    const isOverflowSlot = hiddenCount > 0 && slotIndex === 0;
    return (
      <TouchChip
        key={slotIndex}
        title={
          isOverflowSlot
            ? translate('live.trail.earlierCount', {count: hiddenCount})
            : formatToucher(touch, playersById)
        }
        caption={
          isOverflowSlot
            ? translate('live.trail.earlier')
            : formatTouchKind(touch)
        }
        team={isOverflowSlot ? 'us' : touch.team}
        targetIndex={touch.targetIndex}
        isImplied={touch.isImplied}
      />
    );
  });
}

export function Trail(): ReactElement {
  const styles = useStyles();
  const minChipWidth =
    MIN_CHIP_WIDTHS[useTokens().isTablet ? 'tablet' : 'phone'];
  const [width, setWidth] = useState(0);
  const slotCount = Math.max(MIN_SLOT_COUNT, Math.floor(width / minChipWidth));
  return (
    <View style={styles.trail}>
      <View
        testID="touch-trail"
        onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
        style={styles.chips}>
        <TouchChips slotCount={slotCount} />
      </View>
      <View style={styles.shortcut}>
        <Shortcut slotCount={slotCount} />
      </View>
    </View>
  );
}
