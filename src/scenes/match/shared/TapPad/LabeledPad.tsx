import type {LucideIcon} from 'lucide-react-native';
import {memo, type ReactElement} from 'react';

import {getLabelColor} from 'components/Button/styles';
import {Text} from 'components/Text';
import {useTokens} from 'theme';

import {TapPad, type TapPadProps} from './index';
import {useStyles} from './styles';

interface LabeledPadProps<Id extends string> extends Omit<
  TapPadProps,
  'accessibilityLabel' | 'onPress'
> {
  controlId: Id;
  label: string;
  icon?: LucideIcon;
  /** Receives `controlId`, so that one stable handler serves a whole row of memoized pads. */
  onPress: (controlId: Id) => void;
}

const PadLabel = memo(function PadLabelView({
  label,
  icon: Icon,
  color,
}: {
  label: string;
  icon: LucideIcon | undefined;
  color: string;
}): ReactElement {
  const styles = useStyles();
  const {iconSize} = useTokens();
  return (
    <>
      {Icon && <Icon size={iconSize} color={color} aria-hidden />}
      <Text
        variant="button"
        align="center"
        numberOfLines={label.includes(' ') ? 2 : 1}
        adjustsFontSizeToFit
        style={[styles.label, {color}]}>
        {label}
      </Text>
    </>
  );
});

function LabeledPadView<Id extends string>({
  label,
  icon,
  tone = 'dark',
  onPress,
  faceStyle,
  ...padProps
}: LabeledPadProps<Id>): ReactElement {
  const styles = useStyles();
  return (
    <TapPad
      {...padProps}
      accessibilityLabel={label}
      tone={tone}
      onPress={() => onPress(padProps.controlId)}
      faceStyle={[styles.labeledFace, faceStyle]}>
      <PadLabel label={label} icon={icon} color={getLabelColor(tone)} />
    </TapPad>
  );
}

export const LabeledPad = memo(LabeledPadView) as typeof LabeledPadView;
