import type {FlagTargetType, TokenPair} from '@/api/generated';

import {RANKS, buildAuthor, createId, formatTimestamp} from '../builders';
import type {FakeDatabase} from './FakeDatabase';
import type {Handler, Handlers} from './operations';
import {createPage, omitRecord} from './restroomHandlers';

export function buildTokenPair(userId: string): TokenPair {
  return {
    accessToken: `access-${createId()}`,
    refreshToken: `refresh-${createId()}`,
    userId,
  };
}

export function createAccountHandlers(database: FakeDatabase) {
  const issueTokens = () => buildTokenPair(database.me.id);
  return {
    requestCode: () => {},
    verifyCode: issueTokens,
    refreshTokens: issueTokens,
    redeemPairingCode: issueTokens,
    signOut: () => {},
    createPairingCode: () => ({
      code: 'pairing-code',
      expiresAt: formatTimestamp(),
    }),
    listRanks: () => createPage(RANKS),
    getMe: () => database.me,
    updateMe: ({body}) => Object.assign(database.me, body),
    deleteMe: () => {},
    listMyRestrooms: () =>
      createPage(
        database.restrooms.filter(item => item.createdBy === database.me.id),
      ),
    listMyStories: () =>
      createPage(
        database.stories.filter(story => story.author.id === database.me.id),
      ),
    listWatches: () => createPage(database.watches),
    unpairWatch: ({path}) => {
      database.watches = omitRecord(database.watches, path.id);
    },
    listBlockedUsers: () => createPage(database.blockedUsers),
    blockUser: ({path}) => {
      database.blockedUsers.push(buildAuthor({id: path.userId}));
    },
    unblockUser: ({path}) => {
      database.blockedUsers = omitRecord(database.blockedUsers, path.userId);
    },
  } satisfies Partial<Handlers>;
}

export function createModerationHandlers(database: FakeDatabase) {
  function createFlagHandler(
    targetType: FlagTargetType,
  ): Handler<'flagRestroom' | 'flagNote' | 'flagStory'> {
    return ({path, body}) => ({
      id: createId(),
      targetType,
      targetId: path.id,
      reason: body.reason,
      createdAt: formatTimestamp(),
      pointsAwarded: 0,
      promotedRank: null,
    });
  }

  return {
    flagRestroom: createFlagHandler('restroom'),
    flagNote: createFlagHandler('note'),
    flagStory: createFlagHandler('story'),
    listModerationQueue: ({query}) => {
      const items = database.moderationItems.filter(
        item => (item.visibility === 'hidden') === (query.state === 'hidden'),
      );
      const listItems = (type?: FlagTargetType | null) =>
        items.filter(item => !type || item.targetType === type);
      return {
        ...createPage(listItems(query.targetType)),
        counts: {
          restroom: listItems('restroom').length,
          note: listItems('note').length,
          story: listItems('story').length,
        },
      };
    },
    hideTarget: ({path}) => {
      database.moderationItems = database.moderationItems.map(item =>
        item.id === path.id ? {...item, visibility: 'hidden'} : item,
      );
    },
    restoreTarget: ({path}) => {
      database.moderationItems = omitRecord(database.moderationItems, path.id);
    },
  } satisfies Partial<Handlers>;
}
