import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from 'components/Button';
import {MaxFontScaleContext, Text} from 'components/Text';
import {describeRefusal} from 'formatting/errors';
import {describeScoreEffect} from 'formatting/repairs';
import {translate} from 'i18n';

import {useStyles} from './styles';
import type {RallyEditViewModel} from './useRallyEditViewModel';

/** The bar is pinned, so larger text would leave no room for the form. */
const MAX_FONT_SCALE = 1.3;

interface SaveBarProps {
  viewModel: RallyEditViewModel;
}

function DraftSummary({viewModel}: SaveBarProps): ReactElement {
  const {match, draft, description, preview} = viewModel;
  if (typeof preview === 'string') {
    return (
      <Text variant="bodyStrong" tone="gold">
        {draft.rally.outcome === null
          ? translate('rallyLog.editor.chooseOutcome')
          : describeRefusal(preview, match.state.log.match.rules)}
      </Text>
    );
  }
  return (
    <>
      <Text variant="bodyStrong" numberOfLines={2}>
        {description}
      </Text>
      <Text variant="label" tone={preview.changesScore ? 'gold' : 'muted'}>
        {describeScoreEffect(preview)}
      </Text>
    </>
  );
}

/** The draft in words and its effect on the score, beside Save. */
export function SaveBar({viewModel}: SaveBarProps): ReactElement {
  const styles = useStyles();
  return (
    <MaxFontScaleContext value={MAX_FONT_SCALE}>
      <View style={styles.saveBar}>
        <View aria-live="polite" collapsable={false} style={styles.saveSummary}>
          <DraftSummary viewModel={viewModel} />
        </View>
        <Button
          tone="accent"
          label={translate('common.save')}
          disabled={!viewModel.canSave}
          onPress={viewModel.onSave}
          style={styles.saveButton}
        />
      </View>
    </MaxFontScaleContext>
  );
}
