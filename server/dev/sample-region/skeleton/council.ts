import type { Point } from '../geometry/point.js';
import { convertToCoordinate } from '../geometry/projection.js';
import type { CsvRow } from '../output/file-formats.js';
import { CAR_PARKS } from './sites.js';

// Telephone numbers are from Ofcom's ranges for drama, and domains are under .example (RFC 2606).

export const REGION_INFO = {
  name: 'Wrenbridge',
  councilName: 'Wrenbridge Borough Council',
  center: convertToCoordinate([0, 0]),
  attributions: ['Wrenbridge is a fictional borough'],
  carClubBookingUrl: 'https://carclub.wrenbridge.example/book',
};

export const STATION_FACILITIES: CsvRow[] = [
  {
    stop_id: '9100WRENBDG',
    toilets: 'Yes',
    toilets_note: 'Platform 1',
    step_free: 'Yes',
    step_free_note: 'Lifts to both platforms',
    parking: 'Yes',
    parking_note: '180 spaces',
    cycle_storage: 'Yes',
    cycle_storage_note: '96 covered spaces',
    ticket_office: 'Yes',
    ticket_office_note: '06:00 to 20:00',
    waiting_room: 'Yes',
  },
  {
    stop_id: '9100ASHWLGN',
    toilets: 'No',
    step_free: 'No',
    parking: 'Yes',
    parking_note: '24 spaces',
    cycle_storage: 'Yes',
    ticket_office: 'No',
    waiting_room: 'No',
  },
  {
    stop_id: '9100OTTERBY',
    toilets: 'No',
    step_free: 'Yes',
    step_free_note: 'Ramps to both platforms',
    parking: 'Yes',
    parking_note: '60 spaces',
    cycle_storage: 'Yes',
    ticket_office: 'No',
    waiting_room: 'Yes',
  },
];

const PARK_AND_RIDE_HOURS = ['Mon to Sat, 06:15 to 20:30', 'Mon to Sat, 06:15 to 21:00'];

export const PARK_AND_RIDE_SITES: CsvRow[] = CAR_PARKS.filter(({ tags }) => tags.park_ride).map(
  ({ point, tags }, index) => ({
    id: `PR${index + 1}`,
    name: tags.name,
    ...convertToCoordinate(point),
    spaces: tags.capacity,
    hours: PARK_AND_RIDE_HOURS[index],
  }),
);

// prettier-ignore
const CAR_BAYS: [model: string, bayName: string, point: Point, isAvailable: boolean][] = [
  ['Toyota Yaris Hybrid', 'Bridge Street', [36, -120], true],
  ['Renault Zoe', 'Station Car Park', [-110, 520], true],
  ['Vauxhall Corsa Electric', 'Central Library', [-215, 220], true],
  ['MG4', 'Eastgate', [370, 66], false],
  ['Toyota Corolla Estate', 'General Hospital', [-1010, 1290], true],
  ['Kia Niro', 'Wrenbridge College', [140, -1060], true],
  ['Ford Transit Custom van', 'Mill Lane', [1100, -520], true],
  ['Nissan Leaf', 'Enterprise Way', [2270, 570], false],
  ['Hyundai i10', 'Queensway', [560, 1376], true],
  ['Peugeot e-208', 'Marlchester Road', [-1100, 232], true],
];

export const CAR_CLUB_VEHICLES: CsvRow[] = CAR_BAYS.map(([model, bayName, point, isAvailable], index) => ({
  id: `WCC${String(index + 1).padStart(2, '0')}`,
  model,
  bay_name: bayName,
  ...convertToCoordinate(point),
  available: isAvailable ? 'Yes' : 'No',
}));

const OFFICE_HOURS = 'Mon to Fri, 09:00 to 17:00';

export const CONTACTS: CsvRow[] = [
  {
    group: 'Buses and trains',
    name: 'Travel enquiries',
    phone: '0116 496 0100',
    email: 'travel@wrenbridge.example',
    hours: 'Mon to Sat, 08:00 to 18:00',
  },
  {
    group: 'Buses and trains',
    name: 'Bus passes',
    phone: '0116 496 0101',
    email: 'buspasses@wrenbridge.example',
    hours: OFFICE_HOURS,
  },
  { group: 'Buses and trains', name: 'Lost property', phone: '0116 496 0102', hours: 'Mon to Fri, 10:00 to 16:00' },
  {
    group: 'Getting around',
    name: 'Community transport',
    phone: '0116 496 0110',
    email: 'communitytransport@wrenbridge.example',
    hours: 'Mon to Fri, 07:30 to 17:00',
  },
  {
    group: 'Getting around',
    name: 'School transport',
    phone: '0116 496 0111',
    email: 'schooltransport@wrenbridge.example',
    hours: OFFICE_HOURS,
  },
  { group: 'Getting around', name: 'Cycling and walking', email: 'activetravel@wrenbridge.example' },
  { group: 'Roads and parking', name: 'Highways emergencies', phone: '0116 496 0120', hours: '24 hours' },
  {
    group: 'Roads and parking',
    name: 'Parking and Blue Badges',
    phone: '0116 496 0121',
    email: 'parking@wrenbridge.example',
    hours: OFFICE_HOURS,
  },
  {
    group: 'The council',
    name: 'Customer services',
    phone: '0116 496 0000',
    email: 'hello@wrenbridge.example',
    hours: OFFICE_HOURS,
  },
];
