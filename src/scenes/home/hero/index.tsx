import type {ReactElement} from 'react';
import {View} from 'react-native';

import {MaxFontScaleContext, Text} from 'components/Text';
import {translate} from 'i18n';

import {RallyIllustration} from './RallyIllustration';
import {useStyles} from './styles';

export function Hero(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.hero}>
      <View aria-hidden style={styles.illustration}>
        <RallyIllustration />
      </View>
      {/* The wordmark is a logo, and would wrap if it followed the system text size. */}
      <MaxFontScaleContext value={1}>
        <Text role="heading" variant="score" style={styles.wordmark}>
          {translate('home.wordmark.start')}
          <Text variant="score" tone="accent" style={styles.wordmark}>
            {translate('home.wordmark.end')}
          </Text>
        </Text>
      </MaxFontScaleContext>
      <Text variant="label" tone="muted" align="center" style={styles.tagline}>
        {translate('home.tagline')}
      </Text>
    </View>
  );
}
