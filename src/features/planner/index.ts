export const PlanScreen = () => null;
export const ResultsMapScreen = () => null;
export const ResultsScreen = () => null;
export const RouteDetailScreen = () => null;
