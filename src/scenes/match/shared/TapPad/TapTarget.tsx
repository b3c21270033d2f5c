import type {ReactElement} from 'react';

import {useServices} from 'context/services';
import type {PadButtonProps} from 'services/views';

import {useRecordingControl} from './useRecordingControl';
import {useStyles} from './styles';

export interface TapTargetProps extends PadButtonProps {
  /** Identifies the control to a `TapGuide`. */
  controlId: string;
}

/** The part of a pad that takes taps. */
export function TapTarget({
  controlId,
  onPress,
  style,
  ...buttonProps
}: TapTargetProps): ReactElement {
  const styles = useStyles();
  const {PadButton} = useServices();
  const {runPress} = useRecordingControl(controlId);
  return (
    <PadButton
      {...buttonProps}
      onPress={() => runPress(onPress)}
      style={[styles.target, style]}
    />
  );
}
