import Play from 'lucide-react-native/icons/play';
import {useSyncExternalStore, type ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from 'components/Button';
import {OPPOSITE_EDGE} from 'components/CourtGrid/orientation';
import {LandingCourt} from 'components/LandingCourt';
import {Text} from 'components/Text';
import {useRuntime} from 'context/services';
import {translate} from 'i18n';
import {useBoard, useLiveView} from 'scenes/match/live/board/context';
import {useOurNetEdge} from 'scenes/match/live/board/useOurNetEdge';
import {GUIDE_HIGHLIGHT} from 'scenes/match/shared/TapPad/styles';
import {useRecordingControl} from 'scenes/match/shared/TapPad/useRecordingControl';

import {useStyles} from './styles';

export const SPOT_CONTROL_ID = 'spot';

function SpotPicker(): ReactElement {
  const styles = useStyles();
  const {controller} = useBoard();
  const ourNetEdge = useOurNetEdge();
  const prompt = useLiveView(view => view.spotPrompt);
  const {isTarget, runPress} = useRecordingControl(SPOT_CONTROL_ID);
  const showsOurHalf = prompt?.sender === 'them';
  return (
    <LandingCourt
      half={showsOurHalf ? 'us' : 'them'}
      netEdge={showsOurHalf ? ourNetEdge : OPPOSITE_EDGE[ourNetEdge]}
      title={translate(prompt ? 'live.spot.prompt' : 'live.spot.idle')}
      hint={translate(
        prompt
          ? `live.spot.${prompt.sender}.${prompt.skill}`
          : 'live.spot.optional',
      )}
      spot={prompt?.spot ?? null}
      isIdle={prompt === null}
      onSpot={spot => runPress(() => controller.markSpot(spot))}
      style={[styles.fill, isTarget && GUIDE_HIGHLIGHT]}
    />
  );
}

/** The landing court. A failed write or an unstarted video clock borrows its space, so that no button moves. */
export function SpotArea(): ReactElement {
  const styles = useStyles();
  const {controller} = useBoard();
  const {writeQueue} = useRuntime();
  const writeFailure = useSyncExternalStore(
    writeQueue.subscribe,
    writeQueue.getState,
  );
  const offersVideoStart = useLiveView(
    ({match, trail}) =>
      match.videoEnabled && match.videoStartAt === null && trail.length === 0,
  );
  if (writeFailure) {
    return (
      <View role="alert" style={[styles.panel, styles.unsavedPanel]}>
        <Text variant="heading" align="center">
          {translate('common.unsaved.title', {
            count: writeFailure.unsavedCount,
          })}
        </Text>
        <Text variant="caption" align="center">
          {translate('common.unsaved.hint')}
        </Text>
        <Button
          tone="light"
          label={translate('common.unsaved.retry')}
          onPress={writeQueue.flush}
        />
      </View>
    );
  }
  if (offersVideoStart) {
    return (
      <View style={styles.panel}>
        <Text variant="caption" tone="muted" align="center">
          {translate('live.video.hint')}
        </Text>
        <Button
          tone="amber"
          icon={Play}
          label={translate('live.video.start')}
          onPress={() => controller.dispatch({type: 'startVideoClock'})}
        />
      </View>
    );
  }
  return <SpotPicker />;
}
