export type { ColorName, Colors } from './colors';
export { radii, shadows, sizes, spacing } from './dimensions';
export { fontAssets, type TextVariant, typography } from './typography';
export { createThemedStyles, ThemeProvider, useColors } from './useTheme';
