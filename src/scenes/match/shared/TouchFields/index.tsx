import type {ReactElement} from 'react';

import type {ClassifiedTouch} from 'types/analysis';
import type {PlayersById} from 'types/player';
import {
  PASS_RATINGS,
  UNKNOWN_PLAYER_ID,
  type PassRating,
  type Rally,
  type TouchKind,
} from 'types/rally';
import {ChoiceGroup} from 'components/ChoiceGroup';
import {TextField} from 'components/TextField';
import {formatPlayerId} from 'formatting/names';
import {translate} from 'i18n';
import {listKindOptions, type TouchChanges} from 'rules/rally/annotations';

interface TouchFieldsProps {
  rally: Rally;
  /** A tapped or implied touch from the rally's analysis. */
  touch: ClassifiedTouch;
  /** True for the touch at `findRatingTargetIndex`. */
  isRatable: boolean;
  /** `listAvailablePlayerIds` at the time of the rally. */
  playerIds: readonly string[];
  playersById: PlayersById;
  /** Pass the changes to `annotateTouch`. */
  onChange: (changes: TouchChanges) => void;
}

function parseOpponentNumber(text: string): number | null {
  const digits = text.replace(/\D/g, '');
  return digits === '' ? null : Number(digits);
}

/** The fields of one touch, as siblings for a parent that sets their gap. */
export function TouchFields({
  rally,
  touch,
  isRatable,
  playerIds,
  playersById,
  onChange,
}: TouchFieldsProps): ReactElement {
  const isServe = touch.kind === 'serve';
  return (
    <>
      {touch.team === 'them' && (
        <TextField
          label={translate('touches.opponentNumber')}
          hint={translate('touches.opponentNumberHint')}
          keyboardType="number-pad"
          maxLength={2}
          value={String(touch.tap.opponentNumber ?? '')}
          onChangeText={text =>
            onChange({opponentNumber: parseOpponentNumber(text)})
          }
        />
      )}
      {touch.touchIndex !== null && (
        <ChoiceGroup<TouchKind | null>
          label={translate('touches.kind')}
          options={[
            {value: null, label: translate('touches.automatic')},
            ...listKindOptions(rally, touch).map(kind => ({
              value: kind,
              label: translate(`volleyball.kinds.${kind}`),
            })),
          ]}
          value={touch.tap.override}
          onSelect={override => onChange({override})}
        />
      )}
      {touch.team === 'us' && (
        <ChoiceGroup
          label={translate('touches.player')}
          options={[
            ...playerIds.map(playerId => ({
              value: playerId,
              label: formatPlayerId(playerId, playersById),
            })),
            {
              value: UNKNOWN_PLAYER_ID,
              label: translate('touches.unknownPlayer'),
            },
          ]}
          value={touch.playerId}
          // Without the override, a server from another zone would be read as a dig.
          onSelect={playerId =>
            onChange(isServe ? {playerId, override: 'serve'} : {playerId})
          }
        />
      )}
      {isRatable && (
        <ChoiceGroup<PassRating | null>
          label={translate(
            isServe ? 'touches.theirPassRating' : 'touches.passRating',
          )}
          options={[
            ...PASS_RATINGS.map(rating => ({
              value: rating,
              label: String(rating),
            })),
            {value: null, label: translate('touches.unrated')},
          ]}
          value={touch.tap.rating}
          onSelect={rating => onChange({rating})}
        />
      )}
    </>
  );
}
