export const MapScreen = () => null;
export const StopPickerScreen = () => null;
