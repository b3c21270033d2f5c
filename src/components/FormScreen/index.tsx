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
  failureMessage?: string | null;
  /** Pinned below the content. */
  notice?: ReactNode;
}

/** A landscape window holds `submitButtons` in its header, which leaves room for the fields above the keyboard. */
export function FormScreen({
  submitButtons,
  failureMessage,
  notice,
  actions,
  ...screenProps
}: FormScreenProps): ReactElement {
  const styles = useStyles();
  const {isLandscape} = useTokens();
  const buttonRow = <View style={styles.buttonRow}>{submitButtons}</View>;
  const hasFooter = Boolean(failureMessage || notice) || !isLandscape;
  return (
    <Screen
      {...screenProps}
      actions={
        <>
          {actions}
          {isLandscape && buttonRow}
        </>
      }
      footer={
        hasFooter && (
          <>
            {failureMessage ? (
              <Notice tone="error" message={failureMessage} />
            ) : null}
            {notice}
            {!isLandscape && buttonRow}
          </>
        )
      }
    />
  );
}
