import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';

import type { RootStackParams } from './routes';

/** `hereabouts://stops/<stop id>` opens a stop's sheet, and `hereabouts://routes/<route id>` its timetable. */
export const LINKING: LinkingOptions<RootStackParams> = {
  prefixes: ['hereabouts://'],
  config: {
    screens: {
      Tabs: {
        screens: {
          MapTab: { screens: { Map: 'stops/:stopId' } },
          TimetablesTab: { initialRouteName: 'Timetables', screens: { RouteTimetable: 'routes/:routeId' } },
        },
      },
    },
  },
};

/** The navigation state that a deep link's path opens. */
export function getLinkedState(path: string) {
  return getStateFromPath(path, LINKING.config);
}
