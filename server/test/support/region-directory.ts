import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import yazl from 'yazl';

/** File contents by relative path. `undefined` omits a default file. */
export type Files = Record<string, string | Buffer | undefined>;

/** Removes the indentation and outer blank lines of a template literal. */
export function dedent(text: string): string {
  return `${text.trim().replace(/^ +/gm, '')}\n`;
}

/**
 * Bus 5 runs along High Street between Market (A) and Hospital (C) by way of Library (B northbound, B2
 * southbound), and a train runs from Testbury (STN) to a station outside the boundary. Both run daily in 2027.
 */
export const FEED_FILES = {
  'agency.txt': dedent(`
    agency_id,agency_name,agency_url,agency_timezone
    TB,Testbury Transport,https://buses.example,Europe/London`),
  'stops.txt': dedent(`
    stop_id,stop_code,stop_name,stop_lat,stop_lon
    A,tstaaa,Market,52.000,-1.5001
    B,tstbbb,Library,52.010,-1.5001
    B2,tstbbc,Library,52.010,-1.4999
    C,tstccc,Hospital,52.020,-1.5001
    STN,TBY,Testbury Rail Station,52.000,-1.4900
    FAR,FAR,Farborough Rail Station,52.000,-1.3000`),
  'routes.txt': dedent(`
    route_id,agency_id,route_short_name,route_long_name,route_type,route_color
    R5,TB,5,Market - Hospital,3,2F6B45
    RAIL,TB,,Testbury - Farborough,2,`),
  'calendar.txt': dedent(`
    service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date
    DAILY,1,1,1,1,1,1,1,20270101,20271231`),
  'trips.txt': dedent(`
    route_id,service_id,trip_id,trip_headsign,direction_id
    R5,DAILY,T1,Hospital,0
    R5,DAILY,T2,Market,1
    RAIL,DAILY,T3,Farborough,0`),
  'stop_times.txt': dedent(`
    trip_id,arrival_time,departure_time,stop_id,stop_sequence
    T1,08:00:00,08:00:00,A,1
    T1,08:05:00,08:05:00,B,2
    T1,08:10:00,08:10:00,C,3
    T2,09:00:00,09:00:00,C,1
    T2,09:05:00,09:05:00,B2,2
    T2,09:10:00,09:10:00,A,3
    T3,10:00:00,10:00:00,STN,1
    T3,10:15:00,10:15:00,FAR,2`),
};

export const REGION_INFO = {
  name: 'Testbury',
  councilName: 'Testbury Borough Council',
  center: { lat: 52.01, lon: -1.5 },
  attributions: ['Fictional data'],
  carClubBookingUrl: 'https://cars.example/book',
};

export const BOUNDARY = {
  type: 'Polygon',
  coordinates: [
    [
      [-1.55, 51.97],
      [-1.45, 51.97],
      [-1.45, 52.05],
      [-1.55, 52.05],
      [-1.55, 51.97],
    ],
  ],
};

/** Returns High Street and Station Road as OSM XML, with `extraElements` added. */
export function createOsmXml(extraElements = ''): string {
  return dedent(`
    <osm version="0.6">
    <node id="1" lat="52.000" lon="-1.500"/>
    <node id="2" lat="52.010" lon="-1.500"/>
    <node id="3" lat="52.020" lon="-1.500"/>
    <node id="4" lat="52.000" lon="-1.490"/>
    <way id="1"><nd ref="1"/><nd ref="2"/><nd ref="3"/><tag k="highway" v="tertiary"/><tag k="name" v="High Street"/></way>
    <way id="2"><nd ref="1"/><nd ref="4"/><tag k="highway" v="residential"/><tag k="name" v="Station Road"/></way>
    ${extraElements}
    </osm>`);
}

export function createZip(files: Files): Promise<Buffer> {
  const zipFile = new yazl.ZipFile();
  for (const [name, content] of Object.entries(files)) {
    if (content !== undefined) zipFile.addBuffer(Buffer.from(content), name, { mtime: new Date('2027-01-01') });
  }
  zipFile.end();
  return buffer(zipFile.outputStream);
}

const temporaryDirectories: string[] = [];

export async function removeTemporaryDirectories(): Promise<void> {
  for (const directory of temporaryDirectories.splice(0)) await rm(directory, { recursive: true });
}

/** Writes `files` to a new directory, which is removed after the test file's last test. */
export async function writeDirectory(files: Files): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'hereabouts-test-'));
  temporaryDirectories.push(directory);
  for (const [name, content] of Object.entries(files)) {
    if (content === undefined) continue;
    await mkdir(path.dirname(path.join(directory, name)), { recursive: true });
    await writeFile(path.join(directory, name), content);
  }
  return directory;
}

/** Writes the tiny region "Testbury". `files` and `feedFiles` (inside gtfs/bus.zip) add or replace files. */
export async function writeRegionDirectory({
  files,
  feedFiles,
}: { files?: Files; feedFiles?: Files } = {}): Promise<string> {
  return writeDirectory({
    'region.json': JSON.stringify(REGION_INFO),
    'boundary.geojson': JSON.stringify(BOUNDARY),
    'streets.osm': createOsmXml(),
    'gtfs/bus.zip': await createZip({ ...FEED_FILES, ...feedFiles }),
    ...files,
  });
}
