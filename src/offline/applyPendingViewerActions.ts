import {match} from 'ts-pattern';

import type {
  AttributeReport,
  RestroomDetail,
  VerificationOutcome,
} from '@/api/generated';

import type {PendingAction} from './PendingAction';

type ServerViewer = NonNullable<RestroomDetail['viewer']>;

/** What the user has contributed to one restroom, sent or not. */
export interface RestroomViewer {
  stars: number | null;
  isRatingPending: boolean;
  hasHighFived: boolean;
  pendingVerification: VerificationOutcome | null;
  attributeReport: AttributeReport;
  /** Null until the server has answered, and for a guest. */
  availablePoints: ServerViewer['availablePoints'] | null;
}

const EMPTY_VIEWER: RestroomViewer = {
  stars: null,
  isRatingPending: false,
  hasHighFived: false,
  pendingVerification: null,
  attributeReport: {wheelchair: null, changingTable: null, fee: null},
  availablePoints: null,
};

function getChanges(
  viewer: RestroomViewer,
  action: PendingAction,
): Partial<RestroomViewer> {
  return match(action)
    .with({kind: 'rateRestroom'}, ({payload}) => ({
      stars: payload.stars,
      isRatingPending: true,
    }))
    .with({kind: 'deleteRating'}, () => ({stars: null, isRatingPending: false}))
    .with({kind: 'giveHighFive'}, () => ({hasHighFived: true}))
    .with({kind: 'verifyRestroom'}, ({payload}) => ({
      pendingVerification: payload.outcome,
    }))
    .with({kind: 'reportAttributes'}, ({payload}) => ({
      attributeReport: {...viewer.attributeReport, ...payload.report},
    }))
    .otherwise(() => ({}));
}

/** `actions` must all be on the restroom that `serverViewer` describes. */
export function applyPendingViewerActions(
  serverViewer: ServerViewer | null,
  actions: readonly PendingAction[],
): RestroomViewer {
  return actions.reduce<RestroomViewer>(
    (viewer, action) => ({...viewer, ...getChanges(viewer, action)}),
    {...EMPTY_VIEWER, ...serverViewer},
  );
}
