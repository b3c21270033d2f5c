import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {ClassifiedTouch} from 'types/analysis';
import {Button} from 'components/Button';
import {Field} from 'components/Field';
import {LandingCourt} from 'components/LandingCourt';
import {translate} from 'i18n';
import type {TouchChanges} from 'rules/rally/annotations';
import {getOtherTeam} from 'rules/scoring';
import {getSpot} from 'rules/zones';

import {useStyles} from './styles';
import {describeSpot} from './touchText';

interface SpotFieldProps {
  touch: ClassifiedTouch;
  onChange: (changes: TouchChanges) => void;
}

export function SpotField({touch, onChange}: SpotFieldProps): ReactElement {
  const styles = useStyles();
  const half = getOtherTeam(touch.team);
  const spot = getSpot(touch.tap);
  return (
    <View style={styles.spotField}>
      <Field
        label={spot ? describeSpot(spot) : translate('rallyLog.editor.spot')}>
        <LandingCourt
          half={half}
          netEdge={half === 'us' ? 'top' : 'bottom'}
          title={translate(`rallyLog.editor.half.${half}`)}
          hint={spot ? undefined : translate('rallyLog.editor.spotHint')}
          spot={spot}
          onSpot={onChange}
          style={styles.court}
        />
        <Button
          label={translate('rallyLog.editor.clearSpot')}
          disabled={spot === null}
          onPress={() => onChange({x: null, y: null})}
        />
      </Field>
    </View>
  );
}
