import Check from 'lucide-react-native/icons/check';
import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';

import {TEAMS} from 'types/rally';
import {Button} from 'components/Button';
import {translate} from 'i18n';

import {useStyles} from './styles';
import type {TimeoutViewModel} from './useTimeoutViewModel';

const TEAM_TONES = {us: 'accent', them: 'opponent'} as const;

/** A charged button stays in position, so a bounced tap never lands on another action. */
export function ChargeButtons({
  chargedTeams,
  onCharge,
  children,
}: PropsWithChildren<TimeoutViewModel>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.buttons}>
      {TEAMS.map(team => {
        const isCharged = chargedTeams.includes(team);
        return (
          <Button
            key={team}
            tone={isCharged ? 'light' : TEAM_TONES[team]}
            icon={isCharged ? Check : undefined}
            label={translate(
              `timeout.${isCharged ? 'charged' : 'charge'}.${team}`,
            )}
            onPress={() => onCharge(team)}
            style={styles.button}
          />
        );
      })}
      {children}
    </View>
  );
}

export function ExitButton({
  isTimeoutRecorded,
  onExit,
}: TimeoutViewModel): ReactElement {
  const styles = useStyles();
  return (
    <Button
      tone={isTimeoutRecorded ? 'amber' : 'outline'}
      label={translate(
        isTimeoutRecorded ? 'timeout.resume' : 'timeout.justLooking',
      )}
      onPress={onExit}
      style={styles.button}
    />
  );
}
