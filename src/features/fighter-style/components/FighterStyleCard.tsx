import { Image } from 'expo-image';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import type { FighterStyle } from '@/infrastructure/http/api.gen';
import { Badge } from '@/shared/ui/Badge';
import { Icon } from '@/shared/ui/Icon';
import { Spotlight } from '@/shared/ui/Spotlight';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { createThemedStyles, radii } from '@/theme';

interface FighterStyleCardProps {
  fighterStyle: FighterStyle;
  isSelected: boolean;
  onPress: () => void;
}

export function FighterStyleCard({ fighterStyle, isSelected, onPress }: FighterStyleCardProps) {
  const styles = useStyles();
  const { name, nickname, description, emphasisTags, imageUrl, color } = fighterStyle;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${name}. ${nickname}. ${description}`}
      onPress={onPress}
      style={styles.card}
    >
      <Spotlight backgroundColor={color} style={styles.artwork}>
        <Image source={imageUrl} contentFit="contain" transition={150} style={styles.figure} />
      </Spotlight>
      <View style={styles.text}>
        <Text variant="overline" color="primaryText">
          {nickname}
        </Text>
        <Text variant="title">{name}</Text>
        <Text variant="small" color="textSecondary">
          {description}
        </Text>
        <View style={styles.tags}>
          {emphasisTags.map((tag) => (
            <Badge key={tag} label={tag} />
          ))}
        </View>
      </View>
      <View style={[styles.outline, isSelected && styles.selectedOutline]}>
        {isSelected && (
          <View style={styles.checkMark}>
            <Icon icon={Check} color="primary" size={18} />
          </View>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexBasis: '40%',
    flexGrow: 1,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  artwork: { aspectRatio: 1.2, padding: 8 },
  figure: { flex: 1 },
  text: { padding: 12 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, marginTop: 8 },
  outline: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    padding: 6,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  selectedOutline: { borderWidth: 3, borderColor: colors.primaryText },
  checkMark: { padding: 4, borderRadius: radii.pill, backgroundColor: colors.onDark },
}));
