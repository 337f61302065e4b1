import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BookOpen from 'lucide-react-native/icons/book-open';
import Flag from 'lucide-react-native/icons/flag';
import Hand from 'lucide-react-native/icons/hand';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash-2';
import {match} from 'ts-pattern';

import type {VerificationOutcome} from '@/api/generated';
import type {IconSource} from '@/components/Icon';
import {formatRestroomName} from '@/domain/restroomName';
import type {
  ActionKind,
  PendingAction,
  RestroomFields,
} from '@/offline/PendingAction';

export const ACTION_BADGES: Record<
  ActionKind,
  {label: string; icon: IconSource}
> = {
  createRestroom: {label: 'New pin', icon: MapPin},
  updateRestroom: {label: 'Pin edit', icon: Pencil},
  deleteRestroom: {label: 'Deletion', icon: Trash},
  rateRestroom: {label: 'Rating', icon: Star},
  deleteRating: {label: 'Deletion', icon: Trash},
  verifyRestroom: {label: 'Verification', icon: BadgeCheck},
  createNote: {label: 'Note', icon: MessageSquare},
  deleteNote: {label: 'Deletion', icon: Trash},
  createStory: {label: 'Story', icon: BookOpen},
  deleteStory: {label: 'Deletion', icon: Trash},
  giveHighFive: {label: 'High-five', icon: Hand},
  flagContent: {label: 'Flag', icon: Flag},
  reportAttributes: {label: 'Details', icon: ListChecks},
};

const OUTCOME_LABELS: Record<VerificationOutcome, string> = {
  present: 'Still here',
  gone: 'Gone',
  locked: 'Locked',
};

const FIELD_LABELS: Record<keyof RestroomFields, string> = {
  name: 'name',
  type: 'type',
  lat: 'position',
  lng: 'position',
  fee: 'fee',
  wheelchair: 'wheelchair access',
  changingTable: 'changing table',
  accessRestriction: 'who can use it',
  hours: 'hours',
  accessNote: 'access note',
};

function listFieldLabels(fields: object): string {
  const names = Object.keys(fields) as (keyof RestroomFields)[];
  return [...new Set(names.map(name => FIELD_LABELS[name]))].join(', ');
}

export function describeAction(action: PendingAction): string {
  return match(action)
    .with({kind: 'createRestroom'}, ({payload}) =>
      formatRestroomName(payload.fields),
    )
    .with(
      {kind: 'updateRestroom'},
      ({payload}) => `Change ${listFieldLabels(payload.fields)}`,
    )
    .with({kind: 'deleteRestroom'}, () => 'Delete your pin')
    .with(
      {kind: 'rateRestroom'},
      ({payload}) => `${payload.stars} out of 5 stars`,
    )
    .with({kind: 'deleteRating'}, () => 'Remove your rating')
    .with(
      {kind: 'verifyRestroom'},
      ({payload}) => OUTCOME_LABELS[payload.outcome],
    )
    .with(
      {kind: 'createNote'},
      {kind: 'createStory'},
      ({payload}) => `“${payload.text}”`,
    )
    .with({kind: 'deleteNote'}, () => 'Delete your note')
    .with({kind: 'deleteStory'}, () => 'Delete your story')
    .with({kind: 'giveHighFive'}, () => 'Thanks for adding this restroom')
    .with(
      {kind: 'flagContent'},
      ({payload}) => `Flag a ${payload.targetType} (${payload.reason})`,
    )
    .with(
      {kind: 'reportAttributes'},
      ({payload}) => `Report ${listFieldLabels(payload.report)}`,
    )
    .exhaustive();
}

/** The text that the user typed into a pin form, apart from what `describeAction` shows. */
export function listTypedFields(action: PendingAction): string[] {
  if (action.kind !== 'createRestroom' && action.kind !== 'updateRestroom') {
    return [];
  }
  const {name, hours, accessNote} = action.payload.fields;
  const newName = action.kind === 'updateRestroom' ? name : null;
  return [newName, hours, accessNote].filter(text => typeof text === 'string');
}
