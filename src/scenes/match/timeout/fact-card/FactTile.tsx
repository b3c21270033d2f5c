import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {Team} from 'types/rally';
import {Text} from 'components/Text';
import {UNDEFINED_RATIO_TEXT} from 'formatting/numbers';
import type {FactText} from 'formatting/setFacts';

import {RUN_TONES, type FactCardStyles} from './styles';

interface FactTileProps {
  fact: FactText;
  /** Replaces the fact's figure. */
  picture?: ReactElement;
  /** Colors the tile for the team that is on a run. */
  runTeam?: Team;
  styles: FactCardStyles;
}

/** A no-break space keeps "2 aces" on one line. */
function bindCountsToNouns(text: string): string {
  return text.replace(/(\d) /g, '$1\u00A0');
}

export function FactTile({
  fact: {label, headline, details, figure},
  picture,
  runTeam,
  styles,
}: FactTileProps): ReactElement {
  const [mainDetail, secondaryDetail] = details;
  return (
    <View accessible style={[styles.tile, runTeam && RUN_TONES[runTeam]]}>
      {picture ?? (
        <View style={styles.figure}>
          <Text
            variant="figure"
            tone={figure ? 'normal' : 'muted'}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.figureText}>
            {figure?.value ?? UNDEFINED_RATIO_TEXT}
          </Text>
          {figure?.unit ? (
            <Text
              variant="label"
              tone="muted"
              align="center"
              style={styles.labelText}>
              {figure.unit}
            </Text>
          ) : null}
        </View>
      )}
      <View style={styles.words}>
        <Text variant="label" tone="gold" style={styles.labelText}>
          {label}
        </Text>
        <Text variant="title" numberOfLines={1} style={styles.headlineText}>
          {headline}
        </Text>
        {mainDetail ? (
          <Text variant="bodyStrong" style={styles.detailText}>
            {bindCountsToNouns(mainDetail)}
          </Text>
        ) : null}
        {secondaryDetail ? (
          <Text
            variant="bodyStrong"
            tone="muted"
            numberOfLines={1}
            style={styles.detailText}>
            {secondaryDetail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
