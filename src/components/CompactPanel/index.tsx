import type {ComponentProps, ReactElement} from 'react';
import {View} from 'react-native';

import {Panel} from 'components/Panel';
import {Text} from 'components/Text';
import {useTokens} from 'theme';

import {useStyles} from './styles';

type CompactPanelProps = ComponentProps<typeof Panel> & {title: string};

/** A `Panel` that drops its frame on a phone, for scenes used between rallies with no time to scroll. */
export function CompactPanel(props: CompactPanelProps): ReactElement {
  const styles = useStyles();
  const {isTablet} = useTokens();
  if (isTablet) {
    return <Panel {...props} />;
  }
  const {title, hint, children, style, ...viewProps} = props;
  return (
    <View {...viewProps} style={[styles.section, style]}>
      <View style={styles.heading}>
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
        <View style={styles.rule} />
      </View>
      {hint ? (
        <Text variant="caption" tone="muted" style={styles.hint}>
          {hint}
        </Text>
      ) : null}
      {children}
    </View>
  );
}
