export { ResumeJourneyBar } from './ResumeJourneyBar';
export { TrackingScreen } from './TrackingScreen';
