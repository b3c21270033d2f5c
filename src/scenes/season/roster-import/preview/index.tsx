import type {ReactElement} from 'react';
import {FlatList} from 'react-native';

import {Notice} from 'components/Notice';
import {translate} from 'i18n';
import type {CheckedRow} from 'imports/roster/checkRows';

import {PreviewRow} from './PreviewRow';
import {useStyles} from './styles';

interface PreviewProps {
  rows: readonly CheckedRow[];
  onToggleRow: (rowNumber: number) => void;
}

export function Preview({rows, onToggleRow}: PreviewProps): ReactElement {
  const styles = useStyles();
  const invalidRows = rows.filter(({status}) => status === 'invalid');
  const otherRows = rows.filter(({status}) => status !== 'invalid');
  return (
    <FlatList
      data={[...invalidRows, ...otherRows]}
      keyExtractor={({rowNumber}) => String(rowNumber)}
      renderItem={({item}) => (
        <PreviewRow row={item} onToggle={() => onToggleRow(item.rowNumber)} />
      )}
      ListHeaderComponent={
        invalidRows.length > 0 ? (
          <Notice
            tone="warning"
            title={translate('rosterImport.preview.invalidCount', {
              count: invalidRows.length,
            })}
            message={translate('rosterImport.preview.invalidHint')}
          />
        ) : (
          <Notice message={translate('rosterImport.preview.hint')} />
        )
      }
      contentContainerStyle={styles.list}
    />
  );
}
