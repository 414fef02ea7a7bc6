export { LocationFailureBanner } from './LocationFailureBanner';
export { LocationSearchScreen } from './LocationSearchScreen';
export { CURRENT_LOCATION_LABEL, createCurrentLocationChoice, toJourneyPoint, type PlaceChoice } from './place-choice';
export { PlaceShortcuts } from './PlaceShortcuts';
export { PointPickerScreen } from './PointPickerScreen';
export { SavedPlacesScreen } from './SavedPlacesScreen';
export { usePlacePicker } from './usePlacePicker';
export { useSavedPlacePicker } from './useSavedPlacePicker';
export { useSavedPlaces } from './useSavedPlaces';
