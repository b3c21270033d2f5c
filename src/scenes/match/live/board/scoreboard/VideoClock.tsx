import {useEffect, useState, type ReactElement} from 'react';

import {Text, type TextVariant} from 'components/Text';
import {useServices} from 'context/services';
import {formatElapsedTime} from 'formatting/dates';
import {translate} from 'i18n';
import {getVideoSeconds} from 'operations/actions/rallyActions';
import {useLiveView} from 'scenes/match/live/board/context';

const REFRESH_INTERVAL_MS = 250;

export function VideoClock({
  variant,
}: {
  variant: TextVariant;
}): ReactElement | null {
  const {clock} = useServices();
  const match = useLiveView(view => view.match);
  const [elapsedText, setElapsedText] = useState<string | null>(null);
  useEffect(() => {
    if (!match.videoEnabled) {
      return undefined;
    }
    const refreshText = (): void => {
      const seconds = getVideoSeconds(match, clock.getTime());
      setElapsedText(
        seconds === null
          ? translate('live.video.notStarted')
          : formatElapsedTime(seconds),
      );
    };
    refreshText();
    const timer = setInterval(refreshText, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [match, clock]);
  return match.videoEnabled ? (
    <Text testID="video-clock" variant={variant} tone="accent">
      {elapsedText}
    </Text>
  ) : null;
}
