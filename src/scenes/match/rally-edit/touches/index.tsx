import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from 'components/Button';
import {Panel} from 'components/Panel';
import {Toggle} from 'components/Toggle';
import {translate} from 'i18n';
import type {RallyEditViewModel} from 'scenes/match/rally-edit/useRallyEditViewModel';

import {useStyles} from './styles';
import {TouchRow} from './TouchRow';

export function TouchesPanel({
  viewModel,
}: {
  viewModel: RallyEditViewModel;
}): ReactElement {
  const styles = useStyles();
  const {draft} = viewModel;
  return (
    <Panel
      title={translate('rallyLog.editor.touches')}
      hint={translate('rallyLog.editor.touchesHint')}>
      <View style={styles.list}>
        {draft.analysis.touches.map((touch, targetIndex) => (
          <TouchRow
            key={targetIndex}
            viewModel={viewModel}
            touch={touch}
            targetIndex={targetIndex}
          />
        ))}
        <Button
          tone="outline"
          icon={Plus}
          label={translate('rallyLog.editor.addTouches')}
          onPress={viewModel.onAddTouches}
        />
      </View>
      <Toggle
        label={translate('rallyLog.editor.endingOnly')}
        hint={translate('rallyLog.editor.endingOnlyHint')}
        value={draft.rally.endingOnly}
        onChange={draft.setEndingOnly}
      />
    </Panel>
  );
}
