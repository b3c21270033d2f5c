import {
  useEffect,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import {Keyboard, Pressable, ScrollView, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import {Button} from 'components/Button';
import {Text} from 'components/Text';
import {translate} from 'i18n';

import {useStyles} from './styles';
import {useAndroidBackButton} from './useAndroidBackButton';
import {useDialogBounceGuard} from './useDialogBounceGuard';

export interface DialogProps extends PropsWithChildren {
  title: string;
  message?: string;
  /** Also called for a press outside the card and for Android's back button. */
  onDismiss: () => void;
  dismissLabel?: string;
  /** Buttons placed after the dismiss button. */
  actions?: ReactNode;
}

/**
 * Pass it as a screen's `dialog`. It is a view, not a native modal, because iOS
 * cannot present a second modal or a share sheet while one is being dismissed.
 */
export function Dialog({
  title,
  message,
  children,
  onDismiss,
  dismissLabel = translate('common.close'),
  actions,
}: DialogProps): ReactElement {
  const styles = useStyles();
  useAndroidBackButton(onDismiss);
  useDialogBounceGuard();
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <View style={[styles.layer, styles.scrim]}>
      <SafeAreaView style={styles.centering}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onDismiss}
          style={styles.layer}
        />
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onDismiss}
          style={styles.card}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.body}
            contentContainerStyle={styles.bodyContent}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            {message ? <Text tone="muted">{message}</Text> : null}
            {children}
          </ScrollView>
          <View style={styles.actions}>
            <Button tone="outline" label={dismissLabel} onPress={onDismiss} />
            {actions}
          </View>
        </View>
      </SafeAreaView>
    </View>
  );
}
