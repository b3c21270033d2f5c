import {
  useCallback,
  useEffect,
  useRef,
  type CSSProperties,
  type ReactElement,
} from 'react';

import {chartPageHtml} from 'assets/chartPage.json';
import type {ChartViewProps} from 'services/views';

const FRAME_STYLE: CSSProperties = {
  flexShrink: 0,
  width: '100%',
  border: 0,
  // A frame is transparent only when its color scheme equals its document's.
  colorScheme: 'normal',
};

export function ChartView({
  option,
  height,
  accessibilityLabel,
}: ChartViewProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const optionJson = JSON.stringify(option);
  // A sandboxed frame has an opaque origin, which only '*' addresses.
  const postOption = useCallback(() => {
    frameRef.current?.contentWindow?.postMessage(optionJson, '*');
  }, [optionJson]);
  useEffect(postOption, [postOption]);

  return (
    <iframe
      ref={frameRef}
      title={accessibilityLabel}
      sandbox="allow-scripts"
      srcDoc={chartPageHtml}
      onLoad={postOption}
      height={height}
      style={FRAME_STYLE}
    />
  );
}
