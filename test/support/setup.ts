import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { setUpTests } from 'react-native-reanimated';

import { setAccessToken } from '@/shared/api/client';

import { TEST_NOW_MS } from './clock';
import { stubApi } from './stub-api';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// The real icon component loads its font asynchronously, which would update state after a test's last assertion.
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');

// The test renderer has no native views, so the sheet cannot find the handle of its scroll view.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

setUpTests();

beforeEach(async () => {
  jest.useFakeTimers({ now: TEST_NOW_MS, doNotFake: ['nextTick', 'queueMicrotask'] });
  onlineManager.setOnline(true);
  setAccessToken(undefined);
  stubApi({});
  await AsyncStorage.clear();
});
