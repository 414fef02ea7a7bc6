export const BOOKING_URL = 'https://cars.example.org/book';

export const CENTRAL_CAR = {
  id: '1',
  model: 'Toyota Yaris',
  bayName: 'Corn Street',
  lat: 52.002,
  lon: -1,
  available: true,
};
export const NORTHERN_CAR = {
  id: '2',
  model: 'Nissan Leaf',
  bayName: 'Hill Road',
  lat: 52.03,
  lon: -1,
  available: true,
};

export function createCarClub(vehicles = [NORTHERN_CAR, CENTRAL_CAR]) {
  return { vehicles, bookingUrl: BOOKING_URL, updatedAt: '2027-01-12T08:40:00Z' };
}
