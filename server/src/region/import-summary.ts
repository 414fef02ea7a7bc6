import type { Stop } from '../modules/stops/schemas.js';
import type { ServiceDate } from '../routing/transit/calendar.js';
import type { RegionBuild } from './build-region.js';
import type { Finding } from './findings.js';

const FINDING_HEADINGS: [Finding['kind'], string][] = [
  ['repaired', 'Repaired'],
  ['skipped', 'Skipped'],
  ['warning', 'Warnings'],
];

/** Returns the lines that tell the operator what an import holds, what it changed and when it expires. */
export function formatImportSummary({ data, feeds, findings }: RegionBuild, today: ServiceDate): string[] {
  const { timetable } = data;
  const countStops = (type: Stop['type']) => data.stops.filter((stop) => stop.type === type).length;
  const lines = [
    `Imported ${data.info.name}`,
    `  bus stops: ${countStops('bus')}, stations: ${countStops('station')}, Park & Ride sites: ${countStops('parkride')}`,
    `  routes: ${timetable.routes.length}, trips: ${timetable.trips.length}, stop times: ${timetable.arrivalTimes.length}`,
    `  street edges: ${data.streetGraph.edgeWays.length}`,
    `  cars: ${data.vehicles.length}, contacts: ${data.contacts.length}`,
  ];

  for (const [kind, heading] of FINDING_HEADINGS) {
    const findingLines = findings
      .toArray()
      .filter((finding) => finding.kind === kind)
      .map(formatFinding);
    if (findingLines.length > 0) lines.push(heading, ...findingLines);
  }

  lines.push(`The timetable expires after ${data.timetableEndDate}`);
  for (const { archiveName, tripCount, startDate, endDate } of feeds) {
    lines.push(`  ${archiveName}: ${tripCount} trips, from ${startDate} to ${endDate}`);
  }
  for (const { archiveName, startDate, endDate } of feeds) {
    if (endDate < today) lines.push(`Warning: ${archiveName} has expired; its last date is ${endDate}`);
    if (startDate > today) lines.push(`Warning: ${archiveName} has no service until ${startDate}`);
  }
  return lines;
}

function formatFinding({ fileName, count, description, example }: Finding): string {
  return `  ${fileName}: ${description} (${count}; first: ${example})`;
}
