import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import {PageActivityContext, usePageActivityCheck} from './pageActivity';
import {useStyles} from './styles';

export interface PageProps extends PropsWithChildren {
  /** The open `Dialog`, or a falsy value. While one is open the page is hidden from screen readers. */
  dialog?: ReactNode;
}

/** The black page, clear of the notch, the home bar and the keyboard. */
export function Page({children, dialog}: PageProps): ReactElement {
  const styles = useStyles();
  const isPageActive = usePageActivityCheck(Boolean(dialog));
  return (
    // Android draws edge to edge and no longer resizes the window, so both platforms need padding.
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View style={styles.fill}>
        <View
          aria-hidden={Boolean(dialog)}
          collapsable={false}
          style={dialog ? styles.inertContent : styles.fill}>
          <PageActivityContext value={isPageActive}>
            <SafeAreaView style={styles.fill}>{children}</SafeAreaView>
          </PageActivityContext>
        </View>
        {dialog || null}
      </View>
    </KeyboardAvoidingView>
  );
}
