export { MapScreen } from './MapScreen';
export { StopPickerScreen } from './StopPickerScreen';
export { useStopPicker } from './useStopPicker';
