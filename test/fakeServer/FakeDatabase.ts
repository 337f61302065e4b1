import type {
  Author,
  Me,
  ModerationItem,
  Note,
  Restroom,
  RestroomDetail,
  Story,
  Watch,
} from '@/api/generated';

import {buildMe} from '../builders';

/** The records that the default handlers read and write. */
export class FakeDatabase {
  me: Me = buildMe();
  restrooms: (Restroom & Partial<RestroomDetail>)[] = [];
  notes: Note[] = [];
  stories: Story[] = [];
  blockedUsers: Author[] = [];
  watches: Watch[] = [];
  moderationItems: ModerationItem[] = [];
}
