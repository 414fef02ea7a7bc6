export const TrackingScreen = () => null;
