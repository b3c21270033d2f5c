import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Timer from 'lucide-react-native/icons/timer';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Text} from 'components/Text';
import {translate} from 'i18n';
import {OutcomeGrid} from 'scenes/match/shared/OutcomeGrid';
import {LabeledPad} from 'scenes/match/shared/TapPad/LabeledPad';
import {useTokens} from 'theme';

import {useBoard, useLiveView} from './context';
import {VideoClock} from './scoreboard/VideoClock';
import {useStyles} from './styles';
import {Trail} from './trail';

function StatusText(): ReactElement {
  const styles = useStyles();
  const statusText = useLiveView(view => view.statusText);
  return (
    <Text
      testID="live-status"
      accessibilityLiveRegion="polite"
      variant="bodyStrong"
      tone="gold"
      numberOfLines={1}
      style={styles.statusText}>
      {statusText}
    </Text>
  );
}

function Outcomes(): ReactElement {
  const styles = useStyles();
  const {controller} = useBoard();
  const servingTeam = useLiveView(view => view.servingTeam);
  const enabledOutcomes = useLiveView(view => view.enabledOutcomes);
  const isLocked = useLiveView(
    view => view.areOutcomesLocked && view.setEnd === null,
  );
  return (
    <OutcomeGrid
      servingTeam={servingTeam}
      enabledOutcomes={enabledOutcomes}
      isLocked={isLocked}
      onSelect={controller.recordOutcome}
      style={styles.outcomes}
    />
  );
}

function Toolbar(): ReactElement {
  const styles = useStyles();
  const {controller, onCommand} = useBoard();
  const isSetOver = useLiveView(view => view.setEnd !== null);
  return (
    <View style={styles.toolbar}>
      <LabeledPad
        controlId="undo"
        tone="amber"
        icon={Undo2}
        label={translate('live.toolbar.undo')}
        onPress={controller.undo}
      />
      <LabeledPad
        controlId="substitution"
        icon={ArrowLeftRight}
        label={translate('live.toolbar.substitution')}
        disabled={isSetOver}
        onPress={onCommand}
      />
      <LabeledPad
        controlId="timeout"
        icon={Timer}
        label={translate('live.toolbar.timeout')}
        disabled={isSetOver}
        onPress={onCommand}
      />
      <LabeledPad
        controlId="more"
        icon={Ellipsis}
        label={translate('live.toolbar.more')}
        onPress={onCommand}
      />
    </View>
  );
}

/** The rows below the court: the rally in words, its touches, the outcomes and the tools. */
export function Console(): ReactElement {
  const styles = useStyles();
  const {isLandscape} = useTokens();
  return (
    <>
      <View style={styles.statusLine}>
        <StatusText />
        {!isLandscape && <VideoClock variant="button" />}
      </View>
      <Trail />
      <Outcomes />
      <Toolbar />
    </>
  );
}
