import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import type {Refusal} from 'types/refusal';
import type {MatchAction} from 'operations/actions/types';
import type {MatchRecorder} from 'operations/MatchRecorder';
import {
  useDiscardGuard,
  type DiscardGuard,
} from 'scenes/shared/useDiscardGuard';

export interface ActionSubmission {
  guard: DiscardGuard;
  refusal: Refusal | null;
  /** Dispatches the actions as one step and goes back, or stays with `refusal` set. */
  submitActions: (action: MatchAction, ...following: MatchAction[]) => void;
}

export function useActionSubmission(
  recorder: MatchRecorder,
  hasUnsavedInput: boolean,
): ActionSubmission {
  const navigation = useNavigation();
  const guard = useDiscardGuard(hasUnsavedInput);
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  return {
    guard,
    refusal,
    submitActions: (...actions) => {
      const result = recorder.dispatch(...actions);
      setRefusal(result);
      if (result === null) {
        guard.allowLeaving();
        navigation.goBack();
      }
    },
  };
}
