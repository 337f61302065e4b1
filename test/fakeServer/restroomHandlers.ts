import type {RestroomDetail} from '@/api/generated';
import {getDistanceMeters} from '@/domain/geometry';

import {
  buildNote,
  buildRestroom,
  buildRestroomDetail,
  buildStory,
  buildViewer,
  createId,
  formatTimestamp,
} from '../builders';
import {FakeApiError} from './FakeApiError';
import type {FakeDatabase} from './FakeDatabase';
import type {Handlers} from './operations';

/** Points are a server rule; a test that needs them overrides the handler. */
const NO_AWARD = {pointsAwarded: 0, promotedRank: null};

export function omitRecord<Item extends {id: string}>(
  items: Item[],
  id: string,
): Item[] {
  return items.filter(item => item.id !== id);
}

export function createPage<Item>(items: Item[]) {
  return {items, nextCursor: null};
}

export function createRestroomHandlers(database: FakeDatabase) {
  function findRestroom(id: string) {
    const restroom = database.restrooms.find(item => item.id === id);
    if (restroom === undefined) {
      throw new FakeApiError(404, 'not_found');
    }
    return restroom;
  }

  function getDetail(id: string, isSignedIn = true): RestroomDetail {
    const restroom = findRestroom(id);
    return buildRestroomDetail({
      noteCount: database.notes.filter(note => note.restroomId === id).length,
      storyCount: database.stories.filter(story => story.restroomId === id)
        .length,
      ...restroom,
      viewer: isSignedIn ? buildViewer(restroom.viewer) : null,
    });
  }

  function updateViewer(
    id: string,
    changes: Partial<RestroomDetail['viewer']>,
  ) {
    const restroom = findRestroom(id);
    restroom.viewer = buildViewer({...restroom.viewer, ...changes});
  }

  function getAuthor() {
    const {id, displayName, rank} = database.me;
    return {id, displayName: displayName ?? '', rank};
  }

  function createContribution(restroomId: string) {
    findRestroom(restroomId);
    return {
      id: createId(),
      restroomId,
      createdAt: formatTimestamp(),
      ...NO_AWARD,
    };
  }

  return {
    listNearbyRestrooms: ({query}) => ({
      items: database.restrooms
        .filter(
          restroom =>
            getDistanceMeters(query, restroom) <= (query.radius ?? Infinity),
        )
        .filter(restroom =>
          (['wheelchair', 'changingTable', 'fee'] as const).every(
            field => !query[field] || query[field] === restroom[field],
          ),
        )
        .sort(
          (a, b) => getDistanceMeters(query, a) - getDistanceMeters(query, b),
        )
        .slice(0, query.limit ?? 500),
    }),
    getRestroom: ({path, accessToken}) =>
      getDetail(path.id, accessToken !== null),
    createRestroom: ({body: {allowDuplicate: _allowDuplicate, ...fields}}) => {
      const id = fields.id ?? createId();
      database.restrooms = [
        ...omitRecord(database.restrooms, id),
        {
          ...buildRestroom({...fields, id, createdBy: database.me.id}),
          contributor: getAuthor(),
        },
      ];
      return {...getDetail(id), ...NO_AWARD};
    },
    updateRestroom: ({path, body}) => {
      Object.assign(findRestroom(path.id), body);
      return getDetail(path.id);
    },
    deleteRestroom: ({path}) => {
      database.restrooms = omitRecord(database.restrooms, path.id);
    },
    rateRestroom: ({path, body}) => {
      updateViewer(path.id, {stars: body.stars});
      return {...createContribution(path.id), ...body};
    },
    deleteRating: ({path}) => updateViewer(path.id, {stars: null}),
    verifyRestroom: ({path, body}) => ({
      ...createContribution(path.id),
      outcome: body.outcome,
      observedAt: formatTimestamp(),
    }),
    giveHighFive: ({path}) => {
      updateViewer(path.id, {hasHighFived: true});
      return createContribution(path.id);
    },
    reportAttributes: ({path, body}) => {
      const {attributeReport} = buildViewer(findRestroom(path.id).viewer);
      updateViewer(path.id, {attributeReport: {...attributeReport, ...body}});
      return getDetail(path.id);
    },
    listNotes: ({path}) =>
      createPage(database.notes.filter(note => note.restroomId === path.id)),
    createNote: ({path, body}) => {
      const note = buildNote({
        id: body.id ?? createId(),
        restroomId: findRestroom(path.id).id,
        text: body.text,
        author: getAuthor(),
      });
      database.notes = [note, ...omitRecord(database.notes, note.id)];
      return {...note, ...NO_AWARD};
    },
    deleteNote: ({path}) => {
      database.notes = omitRecord(database.notes, path.id);
    },
    listStories: ({path}) =>
      createPage(
        database.stories.filter(story => story.restroomId === path.id),
      ),
    createStory: ({body}) => {
      const story = buildStory({
        ...body,
        id: body.id ?? createId(),
        author: getAuthor(),
      });
      database.stories = [story, ...omitRecord(database.stories, story.id)];
      return {...story, ...NO_AWARD};
    },
    deleteStory: ({path}) => {
      database.stories = omitRecord(database.stories, path.id);
    },
    searchTrack: () => ({name: null, lengthMeters: 0, line: [], items: []}),
  } satisfies Partial<Handlers>;
}
