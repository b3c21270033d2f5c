import type {ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

import type {ButtonTone} from 'components/Button/styles';

import {TapFace} from './TapFace';
import {TapTarget, type TapTargetProps} from './TapTarget';

export interface TapPadProps extends TapTargetProps {
  tone?: ButtonTone;
  faceStyle?: StyleProp<ViewStyle>;
}

/** A button for recording. */
export function TapPad({
  tone,
  faceStyle,
  children,
  ...targetProps
}: TapPadProps): ReactElement {
  return (
    <TapTarget {...targetProps}>
      <TapFace
        controlId={targetProps.controlId}
        tone={tone}
        disabled={targetProps.disabled}
        style={faceStyle}>
        {children}
      </TapFace>
    </TapTarget>
  );
}
