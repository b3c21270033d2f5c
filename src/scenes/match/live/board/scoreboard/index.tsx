import Volleyball from 'lucide-react-native/icons/volleyball';
import {memo, type ReactElement} from 'react';
import {View} from 'react-native';

import type {Team} from 'types/rally';
import type {Side} from 'types/set';
import {HeaderBar} from 'components/Header';
import {BackButton} from 'components/Header/BackButton';
import {Text} from 'components/Text';
import {colors} from 'configuration/colors';
import {translate} from 'i18n';
import {getOtherSide} from 'rules/sides';
import {useBoard, useLiveView} from 'scenes/match/live/board/context';
import {useTokens} from 'theme';

import {Score} from './Score';
import {useStyles} from './styles';
import {useTeamViewModel} from './useTeamViewModel';
import {VideoClock} from './VideoClock';

function TeamScore({team, side}: {team: Team; side: Side}): ReactElement {
  const styles = useStyles();
  const {isWide} = useTokens();
  const {name, setsWonText, isServing} = useTeamViewModel(team);
  const align = side === 'left' ? 'right' : undefined;
  return (
    <View style={[styles.team, styles[side]]}>
      <View style={styles.fill}>
        <Text
          variant={isWide ? 'button' : 'label'}
          align={align}
          numberOfLines={1}
          maxFontSizeMultiplier={1}>
          {name}
        </Text>
        <View style={[styles.setsWon, styles[getOtherSide(side)]]}>
          <Text
            variant="caption"
            tone="muted"
            numberOfLines={1}
            maxFontSizeMultiplier={1}>
            {setsWonText}
          </Text>
          {isServing && (
            <View
              accessible
              role="img"
              aria-label={translate('live.serving')}
              testID={`serving-${team}`}>
              <Volleyball
                size={isWide ? 18 : 15}
                color={colors.accentBright}
                aria-hidden
              />
            </View>
          )}
        </View>
      </View>
      <Score team={team} />
    </View>
  );
}

function SetAndRotation({align}: {align?: 'center'}): ReactElement {
  const styles = useStyles();
  const {isWide} = useTokens();
  const setNumber = useLiveView(view => view.scoreboard.setNumber);
  const rotation = useLiveView(view => view.scoreboard.rotation);
  return (
    <View style={styles.setLabels}>
      <Text role="heading" variant={isWide ? 'button' : 'label'} align={align}>
        {translate('volleyball.setNumber', {number: setNumber})}
      </Text>
      <Text testID="rotation" variant="caption" tone="muted" align={align}>
        {translate(
          isWide ? 'volleyball.rotationNumber' : 'live.rotationShort',
          {number: rotation},
        )}
      </Text>
    </View>
  );
}

function RemainingCounts(): ReactElement {
  const styles = useStyles();
  const substitutionsLeft = useLiveView(
    view => view.scoreboard.substitutionsLeft,
  );
  const timeoutsLeft = useLiveView(view => view.scoreboard.timeoutsLeft.us);
  return (
    <View style={styles.remaining}>
      <Text variant="caption" tone="muted" align="right">
        {translate('live.substitutionsLeft', {count: substitutionsLeft})}
      </Text>
      <Text variant="caption" tone="muted" align="right">
        {translate('live.timeoutsLeft', {count: timeoutsLeft})}
      </Text>
    </View>
  );
}

/** On a landscape tablet the scores stand in panels beside the court instead. */
export const ScoreboardHeader = memo(
  function ScoreboardHeaderView(): ReactElement {
    const styles = useStyles();
    const {isLandscape, isTablet, isWide} = useTokens();
    const {onCommand} = useBoard();
    const ourSide = useLiveView(view => view.ourSide);
    const backButton = <BackButton onPress={() => onCommand('back')} />;
    if (isLandscape && isTablet) {
      return (
        <HeaderBar>
          <View style={[styles.scores, styles.left]}>
            {backButton}
            <SetAndRotation />
          </View>
          <VideoClock variant="figure" />
          <View style={styles.fill}>
            <RemainingCounts />
          </View>
        </HeaderBar>
      );
    }
    return (
      <HeaderBar>
        {backButton}
        <View style={[styles.scores, styles[ourSide]]}>
          <TeamScore team="us" side={ourSide} />
          <SetAndRotation align="center" />
          <TeamScore team="them" side={getOtherSide(ourSide)} />
        </View>
        {isLandscape && <VideoClock variant="title" />}
        {isWide && <RemainingCounts />}
      </HeaderBar>
    );
  },
);
