import type {ReactElement, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';

import {Header, type HeaderProps} from 'components/Header';

import {Page, type PageProps} from './Page';
import {useStyles} from './styles';

interface ScreenProps extends HeaderProps, PageProps {
  /** False when the content is a list that scrolls by itself. */
  scrolls?: boolean;
  /** Centers a single-column form on wide windows. */
  narrow?: boolean;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
}

export function Screen({
  children,
  dialog,
  scrolls = true,
  narrow = false,
  footer,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const widthStyle = narrow && styles.narrow;
  return (
    <Page dialog={dialog}>
      <View style={styles.header}>
        <Header {...headerProps} />
      </View>
      {scrolls ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
          contentContainerStyle={[styles.content, widthStyle]}>
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.content, styles.fill, widthStyle]}>
          {children}
        </View>
      )}
      {footer ? (
        <View style={[styles.footer, widthStyle]}>{footer}</View>
      ) : null}
    </Page>
  );
}
