import type {Haptics, WakeLock} from 'services/system';

// A development browser has no haptic engine and no screen timeout to prevent.
export const haptics: Haptics = {confirmTap() {}, confirmOutcome() {}};
export const wakeLock: WakeLock = {acquire() {}, release() {}};
