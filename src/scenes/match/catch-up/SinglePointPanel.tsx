import type {ReactElement} from 'react';
import {View} from 'react-native';

import {BARE_POINT_CAUSES} from 'types/events';
import {TEAMS} from 'types/rally';
import {Button} from 'components/Button';
import {CompactPanel} from 'components/CompactPanel';
import {translate} from 'i18n';
import type {MatchAction} from 'operations/actions/types';

import {TEAM_TONES, useStyles} from './styles';

interface SinglePointPanelProps {
  disabled: boolean;
  onSelect: (action: MatchAction) => void;
}

export function SinglePointPanel({
  disabled,
  onSelect,
}: SinglePointPanelProps): ReactElement {
  const styles = useStyles();
  return (
    <CompactPanel
      title={translate('catchUp.singlePoint.title')}
      hint={translate('catchUp.singlePoint.hint')}>
      <View style={styles.pointButtons}>
        {BARE_POINT_CAUSES.flatMap(cause =>
          TEAMS.map(pointTo => (
            <Button
              key={`${cause} ${pointTo}`}
              tone={cause === 'penalty' ? 'mauve' : TEAM_TONES[pointTo]}
              label={translate(`catchUp.singlePoint.${cause}.${pointTo}`)}
              disabled={disabled}
              onPress={() => onSelect({type: 'awardPoint', pointTo, cause})}
              style={styles.pointButton}
            />
          )),
        )}
        <Button
          label={translate('volleyball.outcomes.replay')}
          disabled={disabled}
          onPress={() => onSelect({type: 'recordOutcome', outcome: 'replay'})}
          style={styles.pointButton}
        />
      </View>
    </CompactPanel>
  );
}
