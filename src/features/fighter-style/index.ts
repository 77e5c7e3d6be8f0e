export { useCurrentFighterStyle } from './queries/useFighterStyles';
export { StylePickerScreen } from './screens/StylePickerScreen';
