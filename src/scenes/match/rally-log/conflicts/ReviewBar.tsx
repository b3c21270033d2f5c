import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';

import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {colors} from 'configuration/colors';
import {translate} from 'i18n';
import type {RallyLogViewModel} from 'scenes/match/rally-log/useRallyLogViewModel';
import {useTokens} from 'theme';

import {useStyles} from './styles';

/** Opens `ReviewList` in a dialog, where the window has no room for the list itself. */
export function ReviewBar({
  viewModel: {conflicts, canResume, commands},
}: {
  viewModel: RallyLogViewModel;
}): ReactElement | null {
  const styles = useStyles();
  const {iconSize} = useTokens();
  if (conflicts.length === 0 && !canResume) {
    return null;
  }
  return (
    <Touchable
      onPress={() => commands.openDialog({type: 'review'})}
      style={[styles.frame, styles.bar]}>
      <TriangleAlert size={iconSize} color={colors.amberOutline} aria-hidden />
      <Text variant="bodyStrong" style={styles.cell}>
        {conflicts.length > 0
          ? translate('rallyLog.conflicts.count', {count: conflicts.length})
          : translate('rallyLog.ended.title')}
      </Text>
      <Text variant="button" tone="warning">
        {translate('rallyLog.conflicts.review')}
      </Text>
      <ChevronRight size={iconSize} color={colors.amberOutline} aria-hidden />
    </Touchable>
  );
}
