import { createOsmXml, dedent, FEED_FILES, writeRegionDirectory } from '../../support/region-directory.js';

export const NOW = '2027-01-12T07:50:00Z';

export const POINTS = {
  /** 137 m along Station Road from Market. */
  home: { label: 'Home', lat: 52, lon: -1.498 },
  /** 111 m short of Hospital. */
  work: { label: 'Work', lat: 52.019, lon: -1.5 },
  /** Across the river from Library, which is 80 m away. The only bridge is beside Hospital. */
  westBank: { label: 'West Bank', lat: 52.01, lon: -1.5013 },
  /** At the top of steps that lead down to Market. The step-free way is along Ramp Lane. */
  terrace: { label: 'Terrace', lat: 51.999, lon: -1.5 },
  /** At the east end of Station Road, 2.1 km from the nearest bus stop. */
  farm: { label: 'Farm', lat: 52, lon: -1.47 },
  moor: { label: 'Moor', lat: 52.045, lon: -1.455 },
  market: { label: 'Market', lat: 52, lon: -1.5001, stopId: 'A' },
  hospital: { label: 'Hospital', lat: 52.02, lon: -1.5001, stopId: 'C' },
  /** Its streets are not in the extract. */
  village: { label: 'Village', lat: 52.04, lon: -1.53, stopId: 'V' },
};

const EXTRA_STREETS = `
  <node id="10" lat="52.020" lon="-1.5013"/>
  <node id="11" lat="52.008" lon="-1.5013"/>
  <way id="10"><nd ref="3"/><nd ref="10"/><nd ref="11"/><tag k="highway" v="residential"/><tag k="name" v="West Bank"/></way>
  <node id="15" lat="52.000" lon="-1.470"/>
  <way id="15"><nd ref="4"/><nd ref="15"/><tag k="highway" v="unclassified"/></way>
  <node id="20" lat="51.999" lon="-1.500"/>
  <node id="21" lat="51.998" lon="-1.497"/>
  <way id="20"><nd ref="1"/><nd ref="20"/><tag k="highway" v="steps"/></way>
  <way id="21"><nd ref="20"/><nd ref="21"/><nd ref="1"/><tag k="highway" v="residential"/><tag k="name" v="Ramp Lane"/></way>`;

/** Testbury, with bus 5 north every 10 minutes from 08:10 to 09:50 and bus 9 from Hospital to the village. */
export function writeJourneyRegion() {
  const startMinutes = Array.from({ length: 11 }, (_, index) => 8 * 60 + 10 + index * 10);
  const formatTime = (minutes: number) => new Date(minutes * 60_000).toISOString().slice(11, 19);
  const stopTimes = startMinutes.flatMap((start) =>
    ['A', 'B', 'C'].map((stopId, position) => {
      const time = formatTime(start + position * 5);
      return `N${start},${time},${time},${stopId},${position + 1}\n`;
    }),
  );
  return writeRegionDirectory({
    files: { 'streets.osm': createOsmXml(EXTRA_STREETS) },
    feedFiles: {
      'stops.txt': `${FEED_FILES['stops.txt']}V,tstvvv,Village,52.040,-1.5300\n`,
      'routes.txt': `${FEED_FILES['routes.txt']}R9,TB,9,Hospital - Village,3,\n`,
      'trips.txt': [
        FEED_FILES['trips.txt'],
        ...startMinutes.map((start) => `R5,DAILY,N${start},Hospital,0\n`),
        'R9,DAILY,V1,Village,0\n',
      ].join(''),
      'stop_times.txt': [
        FEED_FILES['stop_times.txt'],
        ...stopTimes,
        dedent(`
          V1,08:13:00,08:13:00,C,1
          V1,08:25:00,08:25:00,V,2`),
      ].join(''),
    },
  });
}
