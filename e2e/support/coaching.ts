import type { TestUser } from './fixtures';

/** Runs the rules for one member, so that the members of parallel tests get no message. */
export async function runCoaching({ api, profile }: TestUser) {
  await api.post({ url: '/dev/coaching', body: { email: profile.email }, throwOnError: true });
}

export function createReading(valueMgdl: number, hoursAgo: number) {
  const takenAt = new Date(Date.now() - hoursAgo * 3_600_000).toISOString();
  return { valueMgdl, context: 'random', takenAt };
}
