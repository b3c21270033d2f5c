import {
  useCallback,
  useEffect,
  useReducer,
  useRef,
  type ReactElement,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {WebView} from 'react-native-webview';

import {chartPageHtml} from 'assets/chartPage.json';
import {colors} from 'configuration/colors';
import type {ChartViewProps} from 'services/views';

const styles = StyleSheet.create({
  webView: {backgroundColor: colors.transparent},
});

export function ChartView({
  option,
  height,
  accessibilityLabel,
}: ChartViewProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  // The system may end the web content process under memory pressure, which leaves the view blank.
  const [webViewKey, remountWebView] = useReducer((key: number) => key + 1, 0);
  const optionJson = JSON.stringify(option);
  const postOption = useCallback(() => {
    webViewRef.current?.postMessage(optionJson);
  }, [optionJson]);
  useEffect(postOption, [postOption]);

  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={accessibilityLabel}
      style={{height}}>
      <WebView
        key={webViewKey}
        ref={webViewRef}
        source={{html: chartPageHtml}}
        onLoad={postOption}
        onContentProcessDidTerminate={remountWebView}
        onRenderProcessGone={remountWebView}
        scrollEnabled={false}
        overScrollMode="never"
        textZoom={100}
        importantForAccessibility="no-hide-descendants"
        style={styles.webView}
      />
    </View>
  );
}
