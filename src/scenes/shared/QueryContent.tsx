import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';

import {colors} from 'configuration/colors';
import {translate} from 'i18n';

import {FailureState} from './FailureState';
import {FallbackScreen} from './FallbackScreen';
import {useStyles} from './styles';

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactElement;
}

/** Renders `children` once `query` has data; until then a spinner, or the error with Try again. */
export function QueryContent<Data>({
  query,
  children,
}: QueryContentProps<Data>): ReactElement {
  const styles = useStyles();
  if (query.data !== undefined) {
    return children(query.data);
  }
  return query.isError ? (
    <FailureState
      kind="loadFailed"
      error={query.error}
      onRetry={query.refetch}
    />
  ) : (
    <ActivityIndicator
      accessible
      accessibilityLabel={translate('common.loading')}
      size="large"
      color={colors.accentBright}
      style={styles.spinner}
    />
  );
}

/** `QueryContent` for a query that a whole scene waits for. */
export function QueryScene<Data>({
  query,
  children,
}: QueryContentProps<Data>): ReactElement {
  const content = <QueryContent query={query}>{children}</QueryContent>;
  return query.data === undefined ? (
    <FallbackScreen>{content}</FallbackScreen>
  ) : (
    content
  );
}
