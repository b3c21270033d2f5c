import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Text} from 'components/Text';
import {useAnalyzedMatches} from 'context/analyzedMatches';
import {translate} from 'i18n';
import type {AnalyzedMatches} from 'operations/seasonReport';
import type {Progress} from 'operations/timeSlices';
import {QueryContent} from 'scenes/shared/QueryContent';

import {useStyles} from './styles';

interface FinalMatchesContentProps {
  seasonId: string;
  children: (matches: AnalyzedMatches) => ReactElement;
}

function ProgressBar({completedCount, totalCount}: Progress): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.progress}>
      <View
        accessible
        role="progressbar"
        aria-label={translate('common.loading')}
        aria-valuemin={0}
        aria-valuemax={totalCount}
        aria-valuenow={completedCount}
        style={styles.progressTrack}>
        <View
          style={[
            styles.progressFill,
            {width: `${(100 * completedCount) / totalCount}%`},
          ]}
        />
      </View>
      <Text tone="muted">
        {translate('seasonReport.progress', {completedCount, totalCount})}
      </Text>
    </View>
  );
}

/** Renders `children` with the season's final matches, and the progress of a long load until then. */
export function FinalMatchesContent({
  seasonId,
  children,
}: FinalMatchesContentProps): ReactElement {
  const {query, progress} = useAnalyzedMatches(seasonId);
  return query.isPending && progress !== null ? (
    <ProgressBar {...progress} />
  ) : (
    <QueryContent query={query}>{children}</QueryContent>
  );
}
