import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Calls `onBack` in place of leaving the screen, for the header's button, Android's back and iOS's swipe. */
export function useBackOverride(onBack: () => void): void {
  const navigation = useNavigation();
  usePreventRemove(useIsFocused(), ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) onBack();
    else navigation.dispatch(action);
  });
}
