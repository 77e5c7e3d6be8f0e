import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { StyleSheet, View } from 'react-native';

import type { CriterionResult } from '@/infrastructure/http/api.gen';
import { Badge } from '@/shared/ui/Badge';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

import { ScoreBar } from './ScoreBar';

const ICON_SIZE = 20;
const ICON_GAP = 8;

interface CriterionRowProps {
  criterion: CriterionResult;
  barDelayMs: number;
  onPress: () => void;
}

export function CriterionRow({ criterion, barDelayMs, onPress }: CriterionRowProps) {
  const { title, score, passThreshold, passed, comment } = criterion;
  const color = passed ? 'pass' : 'primaryText';
  return (
    <Touchable
      aria-label={`${title}: ${passed ? 'passed' : 'failed'}, score ${score}, pass mark ${passThreshold}. ${comment}`}
      accessibilityHint="Shows the moment in your clip"
      onPress={() => onPress()}
      style={styles.row}
    >
      <View style={styles.heading}>
        <Icon icon={passed ? CircleCheck : CircleX} color={color} size={ICON_SIZE} />
        <Text variant="bodyStrong" style={styles.text}>
          {title}
        </Text>
        <Text variant="score" color={color}>
          {score}
        </Text>
      </View>
      <View style={styles.details}>
        <ScoreBar criterion={criterion} delayMs={barDelayMs} />
        <View style={styles.line}>
          <Text variant="small" color="textSecondary" style={styles.text}>
            {comment}
          </Text>
          {passed && <Icon icon={ChevronRight} color="textSecondary" size={16} />}
        </View>
        {!passed && (
          <View style={styles.line}>
            <Text variant="smallStrong" color="primaryText">
              See the moment
            </Text>
            <Icon icon={ChevronRight} color="primaryText" size={14} />
          </View>
        )}
      </View>
    </Touchable>
  );
}

/** The comment of an estimated criterion says how to film it. */
export function EstimatedCriterionRow({ criterion: { title, comment } }: { criterion: CriterionResult }) {
  return (
    <View accessible style={styles.row}>
      <View style={styles.heading}>
        <Icon icon={EyeOff} color="textSecondary" size={ICON_SIZE} />
        <Text variant="bodyStrong" style={styles.text}>
          {title}
        </Text>
        <Badge label="Not visible" />
      </View>
      <Text variant="small" color="textSecondary" style={styles.details}>
        {comment}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 3, paddingVertical: 12 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: ICON_GAP },
  details: { gap: 3, marginLeft: ICON_SIZE + ICON_GAP },
  line: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  text: { flex: 1 },
});
