export { CarClubCard } from './CarClubCard';
export { CarClubScreen } from './CarClubScreen';
export { useCarClub } from './useCarClub';
export {
  CARS_UNAVAILABLE_MESSAGE,
  createVehiclePin,
  formatAvailability,
  getVehiclePinId,
} from './vehicle-presentation';
export { VehicleSheet } from './VehicleSheet';
