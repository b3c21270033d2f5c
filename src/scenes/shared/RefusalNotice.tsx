import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import type {Match} from 'types/match';
import {RULE_REFUSALS, type Refusal} from 'types/refusal';
import {Button} from 'components/Button';
import {Notice} from 'components/Notice';
import {describeRefusal} from 'formatting/errors';
import {translate} from 'i18n';
import type {SceneNavigation} from 'scenes/routes';

/** Names the rule behind a refusal and, where the rule is a setting, leads to it. */
export function RefusalNotice({
  refusal,
  match,
}: {
  refusal: Refusal;
  match: Match;
}): ReactElement {
  const navigation = useNavigation<SceneNavigation>();
  const isEditableRule = RULE_REFUSALS.some(
    ruleRefusal => ruleRefusal === refusal,
  );
  const openRules = (): void =>
    navigation.navigate('matchSettings', {matchId: match.id, section: 'rules'});
  return (
    <Notice
      tone="warning"
      message={describeRefusal(refusal, match.rules)}
      action={
        isEditableRule && (
          <Button
            tone="amber"
            label={translate('volleyball.changeRule')}
            onPress={openRules}
          />
        )
      }
    />
  );
}
