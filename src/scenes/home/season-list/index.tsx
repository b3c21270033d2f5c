import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {IconButton} from 'components/IconButton';
import {ListRow} from 'components/ListRow';
import {Text} from 'components/Text';
import {colors} from 'configuration/colors';
import {joinDetails} from 'formatting/details';
import {describeSeason} from 'formatting/seasons';
import {translate} from 'i18n';
import type {SeasonListItem} from 'repositories';
import {BackupReminder} from 'scenes/backup/reminder';

import {GlowButton} from './glow-button';
import {useStyles} from './styles';

const GLOW_ICON_SIZE = 28;

interface SeasonListProps {
  /** Newest first. */
  seasons: readonly SeasonListItem[];
  onOpenSeason: (seasonId: string) => void;
  onCreateSeason: () => void;
}

function describeListItem(season: SeasonListItem): string {
  return joinDetails([
    describeSeason(season),
    translate('home.matchCount', {count: season.matchCount}),
  ]);
}

export function SeasonList({
  seasons: [newestSeason, ...olderSeasons],
  onOpenSeason,
  onCreateSeason,
}: SeasonListProps): ReactElement {
  const styles = useStyles();
  if (newestSeason === undefined) {
    return (
      <View style={styles.list}>
        <View style={styles.emptyPrompt}>
          <Text variant="title" align="center">
            {translate('home.empty.title')}
          </Text>
          <Text tone="muted" align="center">
            {translate('home.empty.hint')}
          </Text>
        </View>
        <GlowButton onPress={onCreateSeason}>
          <Plus
            size={GLOW_ICON_SIZE}
            color={colors.gold}
            strokeWidth={3}
            aria-hidden
          />
          <Text variant="title">{translate('home.newSeason')}</Text>
        </GlowButton>
      </View>
    );
  }
  return (
    <View style={styles.list}>
      <View style={styles.heading}>
        <Text role="heading" variant="title">
          {translate('home.seasons')}
        </Text>
        <IconButton
          icon={Plus}
          label={translate('home.newSeason')}
          onPress={onCreateSeason}
        />
      </View>
      <GlowButton onPress={() => onOpenSeason(newestSeason.id)}>
        <View style={styles.seasonText}>
          <Text variant="title" numberOfLines={2}>
            {newestSeason.name}
          </Text>
          <Text variant="label">{describeListItem(newestSeason)}</Text>
        </View>
        <ChevronRight size={GLOW_ICON_SIZE} color={colors.gold} aria-hidden />
      </GlowButton>
      <BackupReminder />
      {olderSeasons.map(season => (
        <ListRow
          key={season.id}
          title={season.name}
          subtitle={describeListItem(season)}
          onPress={() => onOpenSeason(season.id)}
        />
      ))}
    </View>
  );
}
