import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';

import {Button} from 'components/Button';
import {FormScreen} from 'components/FormScreen';
import {Text} from 'components/Text';
import {useTokens} from 'theme';

import {useStyles} from './styles';

interface TwoPaneFormProps {
  title: string;
  subtitle: string;
  dialog: ReactNode;
  firstPane: ReactNode;
  secondPane: ReactNode;
  /** Pinned below the panes. */
  notice?: ReactNode;
  submitLabel: string;
  /** States choices that can be scrolled out of view in portrait. */
  submitSummary?: string;
  /** Disables the submit button and says why. */
  disabledReason?: string | null;
  isSubmitting?: boolean;
  onSubmit: () => void;
}

/** Two panes, side by side in a wide window and stacked otherwise, and a pinned submit button. */
export function TwoPaneForm({
  title,
  subtitle,
  dialog,
  firstPane,
  secondPane,
  notice,
  submitLabel,
  submitSummary,
  disabledReason = null,
  isSubmitting = false,
  onSubmit,
}: TwoPaneFormProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const {isWide, isLandscape} = useTokens();
  const submitButton = (
    <Button
      tone="accent"
      label={submitLabel}
      disabled={disabledReason !== null || isSubmitting}
      onPress={() => onSubmit()}
      style={styles.submitButton}
    />
  );
  const footerText = disabledReason ?? submitSummary;
  const portraitNotice = (
    <>
      {notice}
      {footerText ? (
        <Text
          variant="label"
          tone={disabledReason === null ? 'muted' : 'gold'}
          align="center"
          accessibilityLiveRegion="polite">
          {footerText}
        </Text>
      ) : null}
    </>
  );
  const renderPane = (content: ReactNode): ReactElement => (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      style={styles.pane}
      contentContainerStyle={styles.paneContent}>
      {content}
    </ScrollView>
  );
  return (
    <FormScreen
      title={title}
      subtitle={isLandscape ? (disabledReason ?? subtitle) : subtitle}
      onBack={navigation.goBack}
      submitButtons={submitButton}
      notice={isLandscape ? notice : portraitNotice}
      dialog={dialog}
      scrolls={!isWide}>
      {isWide ? (
        <View style={styles.panes}>
          {renderPane(firstPane)}
          {renderPane(secondPane)}
        </View>
      ) : (
        <>
          {firstPane}
          {secondPane}
        </>
      )}
    </FormScreen>
  );
}
