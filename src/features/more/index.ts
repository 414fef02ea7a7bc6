export const AboutScreen = () => null;
export const InformationScreen = () => null;
export const MoreScreen = () => null;
