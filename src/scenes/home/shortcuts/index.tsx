import type {LucideIcon} from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {MaxFontScaleContext, Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {colors} from 'configuration/colors';
import {translate} from 'i18n';
import {useTokens} from 'theme';

import {useStyles} from './styles';

/** The row does not scroll, so it must leave room for the seasons. */
const MAX_FONT_SCALE = 1.4;

interface ShortcutProps {
  topic: 'practice' | 'backup';
  icon: LucideIcon;
  onPress: () => void;
}

interface ShortcutsProps {
  onOpenPractice: () => void;
  onOpenBackup: () => void;
}

function Shortcut({topic, icon: Icon, onPress}: ShortcutProps): ReactElement {
  const styles = useStyles();
  const {iconSize} = useTokens();
  const title = translate(`home.${topic}.title`);
  const hint = translate(`home.${topic}.hint`);
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={hint}
      onPress={onPress}
      style={styles.shortcut}>
      <View style={styles.titleRow}>
        <Icon size={iconSize + 2} color={colors.gold} aria-hidden />
        <Text variant="heading">{title}</Text>
      </View>
      <Text variant="caption" tone="muted">
        {hint}
      </Text>
    </Touchable>
  );
}

export function Shortcuts({
  onOpenPractice,
  onOpenBackup,
}: ShortcutsProps): ReactElement {
  return (
    <View style={useStyles().row}>
      <MaxFontScaleContext value={MAX_FONT_SCALE}>
        <Shortcut
          topic="practice"
          icon={GraduationCap}
          onPress={onOpenPractice}
        />
        <Shortcut topic="backup" icon={Archive} onPress={onOpenBackup} />
      </MaxFontScaleContext>
    </View>
  );
}
