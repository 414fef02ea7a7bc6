export const LocationSearchScreen = () => null;
export const PointPickerScreen = () => null;
export const SavedPlacesScreen = () => null;
