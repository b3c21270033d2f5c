import Settings from 'lucide-react-native/icons/settings';
import {memo, type ReactElement} from 'react';
import {View} from 'react-native';

import type {MatchSummary, SetSummary} from 'types/match';
import {IconButton} from 'components/IconButton';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {formatMatchDate} from 'formatting/dates';
import {formatScore} from 'formatting/numbers';
import {joinDetails} from 'formatting/details';
import {formatSetSummary} from 'formatting/setSummaries';
import {translate} from 'i18n';
import type {MatchListItem} from 'repositories';
import {getMatchResult} from 'rules/scoring';

import {useStyles} from './styles';

const STATUS_BADGES = {
  win: {labelKey: 'volleyball.results.win', tone: 'positive'},
  loss: {labelKey: 'volleyball.results.loss', tone: 'accent'},
  draw: {labelKey: 'volleyball.results.draw', tone: 'warning'},
  live: {labelKey: 'season.match.live', tone: 'normal'},
  setup: {labelKey: 'season.match.setup', tone: 'muted'},
  damaged: {labelKey: 'season.match.damaged', tone: 'warning'},
} as const;

interface MatchCardProps {
  match: MatchListItem;
  onOpen: (match: MatchSummary) => void;
  onOpenSettings: (match: MatchSummary) => void;
}

function SetScoreTile(set: SetSummary): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.setTile,
        set.winner === 'us' && styles.wonSetTile,
        set.winner === 'them' && styles.lostSetTile,
      ]}>
      <Text variant="button">{formatSetSummary(set)}</Text>
    </View>
  );
}

export const MatchCard = memo(function MatchCardView({
  match,
  onOpen,
  onOpenSettings,
}: MatchCardProps): ReactElement {
  const styles = useStyles();
  const {status, setsWon} = match;
  const isLive = status === 'live';
  const standing = status === 'final' ? getMatchResult(setsWon) : status;
  const badge = STATUS_BADGES[match.isUnreadable ? 'damaged' : standing];
  const opponent = match.opponent || translate('volleyball.opponent');
  const date = formatMatchDate(match.date);
  const tags = joinDetails([
    match.tournament,
    match.scrimmage ? translate('matchSetup.details.scrimmage') : '',
  ]);
  return (
    <View style={styles.container}>
      <Touchable
        onPress={() => onOpen(match)}
        style={[styles.card, isLive && styles.liveCard]}>
        <View style={styles.summary}>
          <View style={[styles.badge, isLive && styles.liveBadge]}>
            <Text variant="label" tone={badge.tone} style={styles.badgeLabel}>
              {translate(badge.labelKey)}
            </Text>
            {!match.isUnreadable && (
              <Text variant="title">
                {formatScore(setsWon.us, setsWon.them)}
              </Text>
            )}
          </View>
          <View style={styles.details}>
            <Text variant="heading" numberOfLines={2}>
              {opponent}
            </Text>
            <Text variant="caption" tone="muted">
              {joinDetails([
                date,
                translate(`matchSetup.details.venues.${match.venue}`),
              ])}
            </Text>
            {tags ? (
              <Text variant="label" tone="gold" numberOfLines={2}>
                {tags}
              </Text>
            ) : null}
          </View>
        </View>
        <View style={styles.setTiles}>
          {match.setScores.map((score, setIndex) => (
            <SetScoreTile key={setIndex} {...score} />
          ))}
        </View>
      </Touchable>
      {/* A sibling of the card, because screen readers cannot reach a button nested in another. */}
      <IconButton
        icon={Settings}
        label={translate('season.match.settings', {opponent, date})}
        onPress={() => onOpenSettings(match)}
        style={styles.settingsButton}
      />
    </View>
  );
});
