import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {Text} from 'components/Text';
import {colors} from 'configuration/colors';
import {useTokens} from 'theme';

import {useStyles} from './styles';

const NOTICE_ICONS = {info: Info, warning: TriangleAlert, error: CircleAlert};

/** Android announces a live region, not the role, and only for a view that is not flattened. */
const ALERT_PROPS = {
  role: 'alert',
  'aria-live': 'assertive',
  collapsable: false,
} as const;

interface NoticeProps {
  tone?: keyof typeof NOTICE_ICONS;
  title?: string;
  message: string;
  action?: ReactNode;
}

export function Notice({
  tone = 'info',
  title,
  message,
  action,
}: NoticeProps): ReactElement {
  const styles = useStyles();
  const {iconSize} = useTokens();
  const Icon = NOTICE_ICONS[tone];
  return (
    <View
      {...(tone !== 'info' && ALERT_PROPS)}
      style={[styles.notice, styles[tone]]}>
      <Icon size={iconSize} color={colors.text} aria-hidden />
      <View style={styles.text}>
        {title ? <Text variant="bodyStrong">{title}</Text> : null}
        <Text variant={title ? 'caption' : 'body'}>{message}</Text>
      </View>
      {action}
    </View>
  );
}
