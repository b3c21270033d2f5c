import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserCheck from 'lucide-react-native/icons/user-check';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {JerseyBadge} from 'components/JerseyBadge';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {colors} from 'configuration/colors';
import {describePositions} from 'formatting/seasons';
import {translate} from 'i18n';
import type {CheckedRow} from 'imports/roster/checkRows';
import {useTokens} from 'theme';
import {isValidJersey} from 'validation/player';

import {useStyles} from './styles';

const STATUS_ICONS = {
  included: {Icon: SquareCheck, color: colors.greenOutline},
  excluded: {Icon: Square, color: colors.textMuted},
  existing: {Icon: UserCheck, color: colors.textMuted},
  invalid: {Icon: TriangleAlert, color: colors.amberOutline},
};

interface PreviewRowProps {
  row: CheckedRow;
  onToggle: () => void;
}

export function PreviewRow({
  row: {rowNumber, player, status, message},
  onToggle,
}: PreviewRowProps): ReactElement {
  const styles = useStyles();
  const {iconSize} = useTokens();
  const {Icon, color} = STATUS_ICONS[status];
  const subtitle =
    status === 'invalid'
      ? translate('rosterImport.preview.rowNumber', {rowNumber})
      : describePositions(player);
  const content = (
    <>
      <JerseyBadge
        jersey={isValidJersey(player.jersey) ? player.jersey : '?'}
        isLibero={player.positions.includes('L')}
      />
      <View style={styles.rowText}>
        <Text variant="heading" numberOfLines={2}>
          {player.name || translate('rosterImport.preview.noName')}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        ) : null}
        {message ? (
          <Text
            variant="label"
            tone={status === 'existing' ? 'muted' : 'warning'}>
            {message}
          </Text>
        ) : null}
      </View>
      <Icon size={iconSize + 4} color={color} aria-hidden />
    </>
  );
  return status === 'included' || status === 'excluded' ? (
    <Touchable
      role="checkbox"
      aria-checked={status === 'included'}
      onPress={onToggle}
      style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible tabIndex={0} style={[styles.row, styles.skippedRow]}>
      {content}
    </View>
  );
}
