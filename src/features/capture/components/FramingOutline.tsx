import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '@/theme';

/** The dashed frame that the whole body must fit in. It centres its children. */
export function FramingOutline({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.outline, style]} {...viewProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  outline: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 20,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.onDarkOutline,
  },
}));
