import type {
  ApiError,
  AttributeReport,
  FlagReason,
  FlagTargetType,
  Restroom,
  VerificationOutcome,
} from '@/api/generated';

export type RestroomFields = Pick<
  Restroom,
  | 'name'
  | 'type'
  | 'lat'
  | 'lng'
  | 'fee'
  | 'wheelchair'
  | 'changingTable'
  | 'accessRestriction'
  | 'hours'
  | 'accessNote'
>;

interface PayloadByKind {
  createRestroom: {fields: RestroomFields; allowDuplicate: boolean};
  updateRestroom: {restroomId: string; fields: Partial<RestroomFields>};
  deleteRestroom: {restroomId: string};
  rateRestroom: {restroomId: string; stars: number};
  deleteRating: {restroomId: string};
  verifyRestroom: {restroomId: string; outcome: VerificationOutcome};
  createNote: {restroomId: string; text: string};
  deleteNote: {restroomId: string; noteId: string};
  createStory: {restroomId: string | null; text: string};
  deleteStory: {restroomId: string | null; storyId: string};
  giveHighFive: {restroomId: string};
  flagContent: {
    restroomId: string | null;
    targetType: FlagTargetType;
    targetId: string;
    reason: FlagReason;
  };
  reportAttributes: {restroomId: string; report: Partial<AttributeReport>};
}

export type ActionKind = keyof PayloadByKind;

export type Contribution = {
  [Kind in ActionKind]: {kind: Kind; payload: PayloadByKind[Kind]};
}[ActionKind];

export type PendingAction = Contribution & {
  /** Also the id of the record that the action creates, so a repeat is harmless. */
  id: string;
  userId: string;
  createdAt: string;
  /** Failed attempts on a healthy server. */
  attempts: number;
  /** Cleans up after a discarded form; the user did not ask for it. */
  isReversal?: boolean;
};

export type ActionOfKind<Kind extends ActionKind> = Extract<
  PendingAction,
  {kind: Kind}
>;

export interface FailedAction {
  action: PendingAction;
  /** The server's refusal, or null when the attempts ran out. */
  refusal: ApiError | null;
  /** Actions on the pin that `action` did not create. */
  dependents: PendingAction[];
}

export function getRestroomId(action: PendingAction): string | null {
  return action.kind === 'createRestroom'
    ? action.id
    : action.payload.restroomId;
}

export function getDeletedRecordId(action: PendingAction): string | null {
  switch (action.kind) {
    case 'deleteRestroom':
      return action.payload.restroomId;
    case 'deleteNote':
      return action.payload.noteId;
    case 'deleteStory':
      return action.payload.storyId;
    default:
      return null;
  }
}

/** Returns the contribution that deletes the record that `action` creates. */
export function getReversal(action: PendingAction): Contribution | null {
  switch (action.kind) {
    case 'createRestroom':
      return {kind: 'deleteRestroom', payload: {restroomId: action.id}};
    case 'createNote':
      return {
        kind: 'deleteNote',
        payload: {restroomId: action.payload.restroomId, noteId: action.id},
      };
    case 'createStory':
      return {
        kind: 'deleteStory',
        payload: {restroomId: action.payload.restroomId, storyId: action.id},
      };
    default:
      return null;
  }
}
