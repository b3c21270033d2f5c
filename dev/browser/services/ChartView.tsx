import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';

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
  // The page holds ECharts, so it is imported on first use.
  const [pageHtml, setPageHtml] = useState<string>();
  useEffect(() => {
    import('assets/chartPage.json').then(page =>
      setPageHtml(page.chartPageHtml),
    );
  }, []);
  const optionJson = JSON.stringify(option);
  // A sandboxed frame has an opaque origin, which only '*' addresses.
  const postOption = useCallback(() => {
    frameRef.current?.contentWindow?.postMessage(optionJson, '*');
  }, [optionJson]);
  useEffect(postOption, [postOption]);

  if (pageHtml === undefined) {
    return <div style={{...FRAME_STYLE, height}} />;
  }
  return (
    <iframe
      ref={frameRef}
      title={accessibilityLabel}
      sandbox="allow-scripts"
      srcDoc={pageHtml}
      onLoad={postOption}
      height={height}
      style={FRAME_STYLE}
    />
  );
}
