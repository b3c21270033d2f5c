import Mail from 'lucide-react-native/icons/mail';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import type {LucideIcon} from 'lucide-react-native';
import {Fragment, type ReactElement} from 'react';
import {ActivityIndicator, View} from 'react-native';

import {Button} from 'components/Button';
import {ListRow} from 'components/ListRow';
import {Notice} from 'components/Notice';
import {colors} from 'configuration/colors';
import {getErrorMessage} from 'formatting/errors';
import {translate} from 'i18n';
import type {ExportChoiceId} from 'operations/sending/sendExport';

import {useStyles} from './styles';
import type {ExportViewModel} from './useExportViewModel';

interface ChoiceListProps {
  choiceIds: readonly ExportChoiceId[];
  viewModel: ExportViewModel;
  disabled?: boolean;
}

const CHOICE_ICONS: Partial<Record<ExportChoiceId, LucideIcon>> = {
  mailPdf: Mail,
  print: Printer,
};

export function ChoiceList({
  choiceIds,
  viewModel,
  disabled = false,
}: ChoiceListProps): ReactElement {
  const styles = useStyles();
  const {lastChoiceId, isSending, result, error, onChoose} = viewModel;
  return (
    <View style={styles.choices}>
      {choiceIds.map(choiceId => {
        const Icon = CHOICE_ICONS[choiceId] ?? Share;
        const title = translate(`sending.choices.${choiceId}.title`);
        const isLastChoice = choiceId === lastChoiceId;
        return (
          <Fragment key={choiceId}>
            <ListRow
              aria-label={title}
              accessibilityHint={translate(`sending.choices.${choiceId}.hint`)}
              title={title}
              subtitle={translate(`sending.choices.${choiceId}.hint`)}
              trailing={
                isLastChoice && isSending ? (
                  <ActivityIndicator aria-hidden color={colors.accentBright} />
                ) : (
                  <Icon size={20} color={colors.accentBright} aria-hidden />
                )
              }
              disabled={disabled || isSending}
              onPress={() => onChoose(choiceId)}
            />
            {isLastChoice && error && (
              <Notice
                tone="error"
                message={translate('sending.failed', {
                  choice: title,
                  reason: getErrorMessage(error),
                })}
              />
            )}
            {isLastChoice && result === 'noMailAccount' && (
              <Notice
                tone="warning"
                message={translate('sending.noMailAccount')}
                action={
                  <Button
                    tone="amber"
                    label={translate('sending.share')}
                    onPress={() => onChoose('sharePdf')}
                  />
                }
              />
            )}
          </Fragment>
        );
      })}
    </View>
  );
}
