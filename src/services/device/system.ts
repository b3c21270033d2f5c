// Installs crypto.getRandomValues, which uuid needs and Hermes lacks.
import 'react-native-get-random-values';

import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {trigger} from 'react-native-haptic-feedback';
import {v4 as createUuid} from 'uuid';

import type {Clock, Haptics, IdGenerator, WakeLock} from 'services/system';

export const clock: Clock = {getTime: () => Date.now()};

export const ids: IdGenerator = {createId: () => createUuid()};

/** One pulse for a touch and two for an outcome, so that they differ by feel. */
export const haptics: Haptics = {
  confirmTap: () => trigger('impactMedium'),
  confirmOutcome: () => trigger('notificationSuccess'),
};

/** The native setting is one flag, but scenes in a stack can hold the lock together. */
let wakeLockHolderCount = 0;

export const wakeLock: WakeLock = {
  acquire() {
    wakeLockHolderCount += 1;
    activateKeepAwake();
  },
  release() {
    wakeLockHolderCount -= 1;
    if (wakeLockHolderCount === 0) {
      deactivateKeepAwake();
    }
  },
};
