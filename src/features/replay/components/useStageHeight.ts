import { useWindowDimensions } from 'react-native';

const SCREEN_HEIGHT_FRACTION = 0.41;

/** The height of the picture above the replay controls. */
export function useStageHeight(): number {
  return Math.round(useWindowDimensions().height * SCREEN_HEIGHT_FRACTION);
}
