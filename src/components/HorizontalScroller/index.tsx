import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState, type PropsWithChildren, type ReactElement} from 'react';
import {ScrollView, View, type StyleProp, type ViewStyle} from 'react-native';

import {colors} from 'configuration/colors';

import {INDICATOR_WIDTH, useStyles} from './styles';

interface HorizontalScrollerProps extends PropsWithChildren {
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
}

const SCROLL_EVENT_INTERVAL_MS = 100;

/** Scrolls sideways, and shows an arrow at its top right until overflowing content has been scrolled. */
export function HorizontalScroller({
  style,
  contentStyle,
  children,
}: HorizontalScrollerProps): ReactElement {
  const styles = useStyles();
  const [viewportWidth, setViewportWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const overflows = contentWidth - viewportWidth > INDICATOR_WIDTH / 2;
  return (
    <View style={style}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onLayout={({nativeEvent}) => setViewportWidth(nativeEvent.layout.width)}
        onContentSizeChange={width => setContentWidth(width)}
        onScroll={({nativeEvent}) =>
          setIsScrolled(nativeEvent.contentOffset.x > 0)
        }
        contentContainerStyle={[styles.content, contentStyle]}>
        {children}
      </ScrollView>
      {overflows && !isScrolled && (
        <View style={styles.indicator}>
          <ChevronRight
            size={INDICATOR_WIDTH}
            color={colors.text}
            aria-hidden
          />
        </View>
      )}
    </View>
  );
}
