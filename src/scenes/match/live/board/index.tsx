import {memo, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';

import {MaxFontScaleContext} from 'components/Text';
import {useTokens} from 'theme';

import {Console} from './Console';
import {useLiveView} from './context';
import {OurHalf} from './our-half';
import {RatingStrip} from './rating-strip';
import {ScorePanel} from './scoreboard/ScorePanel';
import {SpotArea} from './spot-area';
import {useStyles} from './styles';

/** The board never scrolls, so system text may grow only a little, and not at all in a landscape phone's narrow pads. */
const MAX_FONT_SCALE = 1.15;

function PortraitLayout(): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View style={[styles.theirHalf, styles.row]}>
        <SpotArea />
        <RatingStrip />
      </View>
      <OurHalf style={styles.ourHalf} />
      <Console />
    </>
  );
}

function PhoneLandscapeLayout(): ReactElement {
  const styles = useStyles();
  const ourSide = useLiveView(view => view.ourSide);
  return (
    <View style={styles.left}>
      <View style={styles[ourSide]}>
        <OurHalf style={styles.ourHalf} />
        <View style={styles.theirHalf}>
          <SpotArea />
        </View>
      </View>
      <View style={styles.sideConsole}>
        <RatingStrip />
        <Console />
      </View>
    </View>
  );
}

function TabletLandscapeLayout(): ReactElement {
  const styles = useStyles();
  const ourSide = useLiveView(view => view.ourSide);
  return (
    <View style={styles[ourSide]}>
      <ScorePanel team="us" />
      <View style={styles.column}>
        <View style={[styles[ourSide], styles.landscapeCourt]}>
          <OurHalf style={styles.ourHalf} />
          <View style={styles.theirHalf}>
            <SpotArea />
            <RatingStrip />
          </View>
        </View>
        <Console />
      </View>
      <ScorePanel team="them" />
    </View>
  );
}

const Layout = memo(function LayoutView(): ReactElement {
  const {isLandscape, isTablet} = useTokens();
  if (!isLandscape) {
    return <PortraitLayout />;
  }
  return isTablet ? <TabletLandscapeLayout /> : <PhoneLandscapeLayout />;
});

/** The recording surface that Live and Practice share. Needs a `BoardContext`. */
export function LiveBoard({header}: {header: ReactNode}): ReactElement {
  const styles = useStyles();
  const {isLandscape, isTablet} = useTokens();
  return (
    <MaxFontScaleContext value={isLandscape && !isTablet ? 1 : MAX_FONT_SCALE}>
      <View style={styles.board}>
        {header}
        <Layout />
      </View>
    </MaxFontScaleContext>
  );
}
