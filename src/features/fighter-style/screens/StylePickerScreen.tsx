import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useProfile, useUpdateProfile } from '@/features/account';
import { navigateBack } from '@/navigation/navigateBack';
import { StackScreenLayout } from '@/navigation/StackScreenLayout';
import { Button } from '@/shared/ui/Button';
import { QueryContent } from '@/shared/ui/QueryContent';
import { RequestError } from '@/shared/ui/RequestError';
import { Skeleton } from '@/shared/ui/Skeleton';
import { Text } from '@/shared/ui/Text';
import { spacing } from '@/theme';

import { FighterStyleCard } from '../components/FighterStyleCard';
import { useFighterStyles } from '../queries/useFighterStyles';

/** Picks the first style, after which the route guards open Home, or changes it from Settings. */
export function StylePickerScreen() {
  const savedStyleId = useProfile().data?.styleId ?? null;
  const [isFirstPick] = useState(savedStyleId === null);
  const [selectedId, setSelectedId] = useState(savedStyleId);
  const stylesQuery = useFighterStyles();
  const update = useUpdateProfile();
  const selectedStyle = stylesQuery.data?.find((fighterStyle) => fighterStyle.id === selectedId);

  function confirmStyle() {
    update.mutate({ styleId: selectedStyle?.id }, { onSuccess: isFirstPick ? undefined : navigateBack });
  }

  return (
    <StackScreenLayout
      title={isFirstPick ? undefined : 'Change style'}
      hero={isFirstPick && <Introduction />}
      footer={
        <>
          <RequestError error={update.error} />
          <Button
            label={selectedStyle ? `Confirm ${selectedStyle.name}` : 'Choose a style'}
            isDisabled={!selectedStyle}
            isBusy={update.isPending}
            onPress={confirmStyle}
          />
        </>
      }
    >
      {!isFirstPick && (
        <Text color="textSecondary">
          You keep all your XP. Your next lesson and bonus XP follow the new style.
        </Text>
      )}
      <QueryContent query={stylesQuery} skeleton={<GridSkeleton />}>
        {(fighterStyles) => (
          <View role="radiogroup" aria-label="Fighter style" style={styles.grid}>
            {fighterStyles.map((fighterStyle) => (
              <FighterStyleCard
                key={fighterStyle.id}
                fighterStyle={fighterStyle}
                isSelected={fighterStyle.id === selectedId}
                onPress={() => setSelectedId(fighterStyle.id)}
              />
            ))}
          </View>
        )}
      </QueryContent>
    </StackScreenLayout>
  );
}

function Introduction() {
  return (
    <View style={styles.introduction}>
      <Text role="heading" variant="display" color="onDark">
        Pick your style
      </Text>
      <Text color="onDarkSecondary">
        It shapes what you train next and where you earn bonus XP. Change it any time.
      </Text>
    </View>
  );
}

function GridSkeleton() {
  return (
    <View style={styles.grid}>
      {['left', 'right'].map((column) => (
        <View key={column} style={styles.column}>
          <Skeleton blockHeights={[280, 280]} rowCount={0} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: 4, paddingHorizontal: spacing.pageInset, paddingTop: 12, paddingBottom: 22 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.cardGap },
  column: { flex: 1 },
});
