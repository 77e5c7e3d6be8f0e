import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';

import { useProfile } from '@/features/account';
import { selectLessonsById, useLessons } from '@/features/lessons';
import { TabScreenLayout } from '@/navigation/TabScreenLayout';
import { IconButton } from '@/shared/ui/IconButton';
import { QueryContent } from '@/shared/ui/QueryContent';

import { CategoryTrendsCard } from '../components/CategoryTrendsCard';
import { FighterCard } from '../components/FighterCard';
import { FirstLessonInvitation } from '../components/FirstLessonInvitation';
import { MilestonesCard } from '../components/MilestonesCard';
import { StrengthsAndWeaknesses } from '../components/StrengthsAndWeaknesses';
import { StylePathCard } from '../components/StylePathCard';
import { TechniqueCard } from '../components/TechniqueCard';
import { TrainingDaysCard } from '../components/TrainingDaysCard';
import { WeaponsCard } from '../components/WeaponsCard';
import { useProfileStats } from '../queries/useStats';

export function ProfileScreen() {
  const profile = useProfile().data;
  const statsQuery = useProfileStats();
  const lessonsQuery = useLessons();
  if (!profile) return null;

  return (
    <TabScreenLayout
      title="Profile"
      headerAction={
        <IconButton
          icon={Settings}
          label="Settings"
          color="onDark"
          onPress={() => router.navigate('/settings')}
        />
      }
      hero={<FighterCard profile={profile} />}
    >
      <QueryContent query={statsQuery} isCompact>
        {(stats) => (
          <>
            {stats.resultCount === 0 ? (
              <FirstLessonInvitation />
            ) : (
              <>
                <TechniqueCard categories={stats.categories} />
                <StrengthsAndWeaknesses stats={stats} />
                <CategoryTrendsCard stats={stats} />
              </>
            )}
            <WeaponsCard weapons={stats.weapons} />
            <QueryContent query={lessonsQuery} isCompact>
              {(lessons) => <StylePathCard lessons={selectLessonsById(lessons, stats.stylePathLessonIds)} />}
            </QueryContent>
            {stats.trainingDayCount > 0 && (
              <TrainingDaysCard stats={stats} streakWeeks={profile.streakWeeks} />
            )}
            <MilestonesCard milestones={stats.milestones} />
          </>
        )}
      </QueryContent>
    </TabScreenLayout>
  );
}
