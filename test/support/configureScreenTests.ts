import {notifyManager} from '@tanstack/react-query';
import {act, configure} from '@testing-library/react-native';

// The first render of a scene also transforms its modules, which exceeds the default timeout of 1 s.
configure({asyncUtilTimeout: 30_000});

// Query results arrive on a timer, outside the act() scope of the event that caused them.
notifyManager.setNotifyFunction(notify =>
  act(() => {
    notify();
  }),
);
