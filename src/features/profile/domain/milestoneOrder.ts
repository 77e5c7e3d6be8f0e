import type { Milestone } from '@/infrastructure/http/api.gen';

/** Returns the earned milestones, newest first. */
export function listEarnedMilestones(milestones: Milestone[]): Milestone[] {
  return milestones
    .filter((milestone): milestone is Milestone & { earnedAt: string } => milestone.earnedAt !== null)
    .sort((first, second) => Date.parse(second.earnedAt) - Date.parse(first.earnedAt));
}

/** Returns the locked milestones, closest to their target first. */
export function listLockedMilestones(milestones: Milestone[]): Milestone[] {
  return milestones
    .filter((milestone) => milestone.earnedAt === null)
    .sort((first, second) => second.progress / second.target - first.progress / first.target);
}
