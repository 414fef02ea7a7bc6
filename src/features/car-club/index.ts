export const CarClubScreen = () => null;
