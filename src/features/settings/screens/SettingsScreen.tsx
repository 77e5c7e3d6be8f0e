import { router } from 'expo-router';
import HandFist from 'lucide-react-native/icons/hand-fist';

import { APP_VERSION } from '@/config/environment';
import { useProfile } from '@/features/account';
import { useCurrentFighterStyle } from '@/features/fighter-style';
import { StackScreenLayout } from '@/navigation/StackScreenLayout';
import { IconTile } from '@/shared/ui/IconTile';
import { ListCard } from '@/shared/ui/ListCard';
import { ListRow } from '@/shared/ui/ListRow';
import { QueryContent } from '@/shared/ui/QueryContent';
import { SectionHeader } from '@/shared/ui/SectionHeader';
import { Text } from '@/shared/ui/Text';

import { DeleteAccountRow } from '../components/DeleteAccountRow';
import { NameRow } from '../components/NameRow';
import { SignOutRow } from '../components/SignOutRow';
import { StanceOptions } from '../components/StanceOptions';

export function SettingsScreen() {
  const fighterStyle = useCurrentFighterStyle();
  return (
    <StackScreenLayout title="Settings">
      <QueryContent query={useProfile()}>
        {(profile) => (
          <>
            <SectionHeader title="Your fighter" />
            <ListCard>
              <NameRow displayName={profile.displayName} />
              <ListRow
                title="Style"
                subtitle={fighterStyle && `${fighterStyle.name} · ${fighterStyle.nickname}`}
                leading={<IconTile icon={HandFist} />}
                onPress={() => router.push('/settings/style')}
              />
            </ListCard>
            <SectionHeader title="Stance" />
            <StanceOptions savedStance={profile.stance} />
            <SectionHeader title="Account" />
            <ListCard>
              <SignOutRow email={profile.email} />
              <DeleteAccountRow />
            </ListCard>
            <Text variant="small" color="textSecondary" align="center">
              Mongkon {APP_VERSION}
            </Text>
          </>
        )}
      </QueryContent>
    </StackScreenLayout>
  );
}
