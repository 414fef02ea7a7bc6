export const NearbyScreen = () => null;
