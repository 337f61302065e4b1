type UserId = string | null;

/**
 * Whatever depends on who is asking is keyed under `viewerRoot`, so one
 * account's data is never read under another.
 */
export const queryKeys = {
  nearbyRoot: ['nearby'] as const,
  nearby: (parameters: object) => ['nearby', parameters] as const,
  ranks: ['ranks'] as const,

  viewerRoot: (userId: UserId) => ['viewer', userId] as const,

  restroomsRoot: (userId: UserId) =>
    [...queryKeys.viewerRoot(userId), 'restrooms'] as const,
  restroomRoot: (userId: UserId, restroomId: string) =>
    [...queryKeys.restroomsRoot(userId), restroomId] as const,
  restroomDetail: (userId: UserId, restroomId: string) =>
    [...queryKeys.restroomRoot(userId, restroomId), 'detail'] as const,
  notes: (userId: UserId, restroomId: string) =>
    [...queryKeys.restroomRoot(userId, restroomId), 'notes'] as const,
  stories: (userId: UserId, restroomId: string) =>
    [...queryKeys.restroomRoot(userId, restroomId), 'stories'] as const,

  accountRoot: (userId: UserId) =>
    [...queryKeys.viewerRoot(userId), 'account'] as const,
  me: (userId: UserId) => [...queryKeys.accountRoot(userId), 'me'] as const,
  myRestrooms: (userId: UserId) =>
    [...queryKeys.accountRoot(userId), 'restrooms'] as const,
  myStories: (userId: UserId) =>
    [...queryKeys.accountRoot(userId), 'stories'] as const,

  blockedUsers: (userId: UserId) =>
    [...queryKeys.viewerRoot(userId), 'blockedUsers'] as const,
  watches: (userId: UserId) =>
    [...queryKeys.viewerRoot(userId), 'watches'] as const,

  moderationRoot: (userId: UserId) =>
    [...queryKeys.viewerRoot(userId), 'moderation'] as const,
  moderationQueue: (userId: UserId, parameters: object) =>
    [...queryKeys.moderationRoot(userId), parameters] as const,
};

/** Tells the notes and stories under `restroomsRoot` from the details. */
export function isPostListKey(queryKey: readonly unknown[]): boolean {
  const name = queryKey.at(-1);
  return name === 'notes' || name === 'stories';
}
