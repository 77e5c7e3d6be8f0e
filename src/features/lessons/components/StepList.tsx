import { View } from 'react-native';

import { Card } from '@/shared/ui/Card';
import { Text } from '@/shared/ui/Text';
import { createThemedStyles, radii } from '@/theme';

export function StepList({ steps }: { steps: string[] }) {
  const styles = useStyles();
  return (
    <Card>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View style={styles.number}>
            <Text variant="smallStrong" color="canvas" maxFontSizeMultiplier={1.2}>
              {index + 1}
            </Text>
          </View>
          <Text style={styles.text}>{step}</Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  step: { flexDirection: 'row', gap: 12 },
  number: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
  text: { flex: 1, paddingTop: 3 },
}));
