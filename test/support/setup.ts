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

// FlashList renders only the rows that fit its measured size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureAs = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureAs(844),
    measureFirstChildLayout: measureAs(844),
    measureItemLayout: measureAs(64),
  };
});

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
