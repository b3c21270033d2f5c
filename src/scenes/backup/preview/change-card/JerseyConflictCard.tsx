import type {ReactElement} from 'react';

import {ChoiceGroup} from 'components/ChoiceGroup';
import {Text} from 'components/Text';
import {translate} from 'i18n';
import type {JerseyConflict} from 'operations/backup/planRoster';
import {Card} from 'scenes/backup/Card';
import {describePlayerCopy} from 'scenes/backup/preview/changes';

import {CopyComparison} from './CopyComparison';

interface JerseyConflictCardProps {
  conflict: JerseyConflict;
  onChoose: (isSamePlayer: boolean) => void;
}

export function JerseyConflictCard({
  conflict: {incoming, owner, canMerge, replacementNumber},
  onChoose,
}: JerseyConflictCardProps): ReactElement {
  return (
    <Card>
      <Text variant="bodyStrong" tone="warning">
        {translate('backup.preview.jersey.title', {number: incoming.number})}
      </Text>
      <CopyComparison
        storedCopy={describePlayerCopy(owner)}
        incomingCopy={describePlayerCopy(incoming)}
      />
      {canMerge && (
        <ChoiceGroup
          label={translate('backup.preview.jersey.question')}
          options={[
            {value: true, label: translate('backup.preview.jersey.same')},
            {value: false, label: translate('backup.preview.jersey.different')},
          ]}
          value={replacementNumber === null}
          onSelect={onChoose}
        />
      )}
      <Text variant="caption" tone="muted">
        {replacementNumber === null
          ? translate('backup.preview.jersey.merged')
          : translate('backup.preview.jersey.renumbered', {
              number: replacementNumber,
            })}
      </Text>
    </Card>
  );
}
