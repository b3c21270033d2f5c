import type {ComponentProps, ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {Notice} from 'components/Notice';
import {Screen} from 'components/Screen';
import {useTokens} from 'theme';

import {useStyles} from './styles';

interface FormScreenProps extends Omit<
  ComponentProps<typeof Screen>,
  'footer'
> {
  submitButtons: ReactNode;
  failureMessage: string | null;
}

/** A wide window holds `submitButtons` in its header, which leaves room for the fields above a landscape keyboard. */
export function FormScreen({
  submitButtons,
  failureMessage,
  actions,
  ...screenProps
}: FormScreenProps): ReactElement {
  const styles = useStyles();
  const {isWide} = useTokens();
  const buttonRow = <View style={styles.buttonRow}>{submitButtons}</View>;
  const failureNotice = failureMessage ? (
    <Notice tone="error" message={failureMessage} />
  ) : null;
  return (
    <Screen
      {...screenProps}
      actions={
        <>
          {actions}
          {isWide && buttonRow}
        </>
      }
      footer={
        isWide ? (
          failureNotice
        ) : (
          <>
            {failureNotice}
            {buttonRow}
          </>
        )
      }
    />
  );
}
