export const TripScreen = () => null;
