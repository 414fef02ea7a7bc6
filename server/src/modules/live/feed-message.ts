import bindings, { type transit_realtime as Realtime } from 'gtfs-realtime-bindings';
import { PbfReader } from 'pbf';
import { getErrorMessage } from '../../errors.js';
import { ProblemError } from '../../http/problem.js';

const { FeedEntity, FeedHeader, TripDescriptor, TripUpdate: RealtimeTripUpdate } = bindings.transit_realtime;
const TripRelationship = TripDescriptor.ScheduleRelationship;
const StopRelationship = RealtimeTripUpdate.StopTimeUpdate.ScheduleRelationship;

const HEADER_FIELD_NUMBER = 1;
const ENTITY_FIELD_NUMBER = 2;

/** `delay` is in seconds and `time` in epoch seconds. */
export interface StopEvent {
  delay?: number;
  time?: number;
}

export interface StopUpdate {
  stopSequence?: number;
  stopId?: string;
  relationship: 'scheduled' | 'skipped' | 'noData';
  arrival?: StopEvent;
  departure?: StopEvent;
}

/** A GTFS-Realtime TripUpdate in which an absent field is undefined. */
export interface TripUpdate {
  entityId: string;
  tripId?: string;
  routeId?: string;
  directionId?: number;
  /** `YYYYMMDD`. */
  startDate?: string;
  /** `HH:MM:SS`. */
  startTime?: string;
  relationship: 'scheduled' | 'cancelled' | 'added';
  timestamp?: number;
  delay?: number;
  stopUpdates: StopUpdate[];
}

export interface FeedMessage {
  /** Epoch seconds. */
  timestamp?: number;
  /** Still encoded, so that a large message can be decoded in slices between other requests. */
  entities: Uint8Array[];
}

export function readFeedMessage(content: Uint8Array): FeedMessage {
  const entities: Uint8Array[] = [];
  const header = decodeOrRefuse(() => {
    const reader = new PbfReader(content);
    const headers: Realtime.FeedHeader[] = [];
    reader.readFields((fieldNumber) => {
      if (fieldNumber === HEADER_FIELD_NUMBER) headers.push(FeedHeader.decode(reader.readBytes()));
      if (fieldNumber === ENTITY_FIELD_NUMBER) entities.push(reader.readBytes());
    }, undefined);
    if (reader.pos !== content.length) throw new Error('the last field is truncated');
    if (headers.length === 0) throw new Error('the header is missing');
    return headers[0];
  });
  if (header.incrementality === FeedHeader.Incrementality.DIFFERENTIAL) {
    throw new ProblemError(422, 'differential_feed', 'header.incrementality must be FULL_DATASET, not DIFFERENTIAL');
  }
  return { timestamp: readNumber(header, 'timestamp') || undefined, entities };
}

/** Returns undefined for an entity of another kind, such as a vehicle position. */
export function decodeTripUpdate(content: Uint8Array): TripUpdate | undefined {
  const { id, isDeleted, tripUpdate } = decodeOrRefuse(() => FeedEntity.decode(content));
  if (!tripUpdate || isDeleted) return undefined;
  const { trip } = tripUpdate;
  return {
    entityId: id,
    tripId: trip.tripId || undefined,
    routeId: trip.routeId || undefined,
    directionId: readNumber(trip, 'directionId'),
    startDate: trip.startDate || undefined,
    startTime: trip.startTime || undefined,
    relationship: readTripRelationship(trip),
    timestamp: readNumber(tripUpdate, 'timestamp') || undefined,
    delay: readNumber(tripUpdate, 'delay'),
    stopUpdates: (tripUpdate.stopTimeUpdate ?? []).map((update) => ({
      stopSequence: readNumber(update, 'stopSequence'),
      stopId: update.stopId || undefined,
      relationship: readStopRelationship(update),
      arrival: readStopEvent(update.arrival),
      departure: readStopEvent(update.departure),
    })),
  };
}

function decodeOrRefuse<Value>(decode: () => Value): Value {
  try {
    return decode();
  } catch (cause) {
    const reason = getErrorMessage(cause);
    throw new ProblemError(422, 'malformed_feed', `The body is not a GTFS-Realtime FeedMessage: ${reason}`, { cause });
  }
}

/** The bindings give an absent number as 0 through the prototype, and a 64-bit one as a `Long`. */
function readNumber<Message extends object>(message: Message, field: keyof Message): number | undefined {
  return Object.hasOwn(message, field) ? Number(message[field]) : undefined;
}

function readStopEvent(event: Realtime.TripUpdate.IStopTimeEvent | null | undefined): StopEvent | undefined {
  return event ? { delay: readNumber(event, 'delay'), time: readNumber(event, 'time') || undefined } : undefined;
}

function readTripRelationship({ scheduleRelationship }: Realtime.ITripDescriptor): TripUpdate['relationship'] {
  switch (scheduleRelationship) {
    case TripRelationship.SCHEDULED:
    case TripRelationship.UNSCHEDULED:
      return 'scheduled';
    case TripRelationship.CANCELED:
    case TripRelationship.DELETED:
      return 'cancelled';
    default:
      return 'added';
  }
}

function readStopRelationship({
  scheduleRelationship,
}: Realtime.TripUpdate.IStopTimeUpdate): StopUpdate['relationship'] {
  if (scheduleRelationship === StopRelationship.SKIPPED) return 'skipped';
  return scheduleRelationship === StopRelationship.NO_DATA ? 'noData' : 'scheduled';
}
