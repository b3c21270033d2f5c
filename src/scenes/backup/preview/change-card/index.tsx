import type {ReactElement} from 'react';
import {View} from 'react-native';

import {ChoiceGroup} from 'components/ChoiceGroup';
import {Notice} from 'components/Notice';
import {Text} from 'components/Text';
import {translate} from 'i18n';
import {isConflict} from 'operations/backup/compareVersions';
import {Card} from 'scenes/backup/Card';
import type {Change} from 'scenes/backup/preview/changes';

import {CopyComparison} from './CopyComparison';
import {useStyles} from './styles';

interface ChangeCardProps {
  change: Change;
  usesBackup: boolean;
  onChoose: (usesBackup: boolean) => void;
}

export function ChangeCard({
  change,
  usesBackup,
  onChoose,
}: ChangeCardProps): ReactElement {
  const styles = useStyles();
  const {title, relationLabel, storedText, incomingText} = change;
  const needsChoice = isConflict(change);
  return (
    <Card>
      <View style={styles.heading}>
        <Text variant="bodyStrong" style={styles.title}>
          {title}
        </Text>
        <Text variant="label" tone={needsChoice ? 'warning' : 'positive'}>
          {relationLabel}
        </Text>
      </View>
      {storedText === null ? (
        <Text variant="caption" tone="muted">
          {incomingText}
        </Text>
      ) : (
        <CopyComparison storedCopy={storedText} incomingCopy={incomingText} />
      )}
      {needsChoice && (
        <ChoiceGroup
          label={translate('backup.preview.whichCopy')}
          options={[
            {value: false, label: translate('backup.preview.storedCopy')},
            {value: true, label: translate('backup.preview.incomingCopy')},
          ]}
          value={usesBackup}
          onSelect={onChoose}
        />
      )}
      {needsChoice && usesBackup && (
        <Notice
          tone="warning"
          message={translate('backup.preview.replaceWarning')}
        />
      )}
    </Card>
  );
}
