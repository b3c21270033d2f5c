import {
  useContext,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import {View} from 'react-native';

import {MaxFontScaleContext, Text} from 'components/Text';

import {BackButton} from './BackButton';
import {useStyles} from './styles';

/** Titles have one line, and larger text would cut them short. */
const MAX_FONT_SCALE = 1.3;

export interface HeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  actions?: ReactNode;
}

export function HeaderBar({children}: PropsWithChildren): ReactElement {
  return <View style={useStyles().bar}>{children}</View>;
}

export function Header({
  title,
  subtitle,
  onBack,
  actions,
}: HeaderProps): ReactElement {
  const styles = useStyles();
  const maxFontScale = Math.min(
    useContext(MaxFontScaleContext),
    MAX_FONT_SCALE,
  );
  return (
    <HeaderBar>
      <View style={styles.side}>
        <View style={styles.sideContent}>
          {onBack && <BackButton onPress={onBack} />}
        </View>
      </View>
      <View style={styles.titles}>
        <Text
          role="heading"
          variant="title"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScale}>
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            tone="muted"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScale}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View style={styles.side}>
        <View style={[styles.sideContent, styles.actions]}>{actions}</View>
      </View>
    </HeaderBar>
  );
}
