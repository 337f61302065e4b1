import type {QueryClient} from '@tanstack/react-query';

import type {Store} from '@/atoms/Store';
import {promotedAtAtom, promotedRankAtom} from '@/atoms/promotedRankAtom';
import {savedProfileAtom, signedInUserIdAtom} from '@/atoms/sessionAtoms';
import {type Toast, showToastAtom} from '@/atoms/toastAtom';
import {queryKeys} from '@/hooks/queryKeys';
import {refreshQueries} from '@/hooks/refreshQueries';
import type {ReplayListener} from '@/offline/ReplayWorker';
import {failedActionsAtom} from '@/offline/actionAtoms';
import type {PushService} from '@/services/PushService';

import {applySentAction} from './applySentAction';

interface ReplaySummary {
  sentCount: number;
  /** Sent with no form waiting for the result. */
  replayedCount: number;
  failedCount: number;
  pointsAwarded: number;
  hasCreatedRestroom: boolean;
}

const EMPTY_SUMMARY: ReplaySummary = {
  sentCount: 0,
  replayedCount: 0,
  failedCount: 0,
  pointsAwarded: 0,
  hasCreatedRestroom: false,
};

function formatChangeCount(count: number): string {
  return count === 1 ? '1 change' : `${count} changes`;
}

function listToasts(summary: ReplaySummary): Toast[] {
  const {replayedCount, failedCount, pointsAwarded} = summary;
  const toasts: Toast[] = [];
  const sentText = `${formatChangeCount(replayedCount)} sent`;
  if (pointsAwarded > 0) {
    const pointsText = `+${pointsAwarded} ${pointsAwarded === 1 ? 'point' : 'points'}`;
    const message =
      replayedCount > 0 ? `${sentText} · ${pointsText}` : pointsText;
    toasts.push({message, kind: 'points'});
  } else if (replayedCount > 0) {
    toasts.push({message: sentText, kind: 'success'});
  }
  if (failedCount > 0) {
    toasts.push({
      message: `${formatChangeCount(failedCount)} couldn’t be sent. See “Not sent” in your profile.`,
      kind: 'error',
    });
  }
  return toasts;
}

/** Updates cached data after each action, and refreshes and reports once per replay. */
export function createReplayListener(
  store: Store,
  queryClient: QueryClient,
  push: PushService,
): ReplayListener {
  let summary = {...EMPTY_SUMMARY};

  return {
    onSent(action, response, isAwaited) {
      if (action.userId !== store.get(signedInUserIdAtom)) {
        return;
      }
      applySentAction(store, queryClient, action, response);
      summary.sentCount += 1;
      summary.replayedCount += isAwaited || action.isReversal ? 0 : 1;
      summary.pointsAwarded += response.pointsAwarded;
      summary.hasCreatedRestroom ||= action.kind === 'createRestroom';
      if (response.promotedRank !== null) {
        store.set(promotedRankAtom, response.promotedRank);
        store.set(promotedAtAtom, Date.now());
      }
    },

    onDropped({id}) {
      if (store.get(failedActionsAtom).some(({action}) => action.id === id)) {
        summary.failedCount += 1;
      }
    },

    onIdle() {
      const finishedSummary = summary;
      summary = {...EMPTY_SUMMARY};
      listToasts(finishedSummary).forEach(toast =>
        store.set(showToastAtom, toast),
      );
      if (finishedSummary.sentCount > 0) {
        refreshQueries(queryClient, [
          queryKeys.nearbyRoot,
          queryKeys.viewerRoot(store.get(signedInUserIdAtom)),
        ]);
      }
      // A pin is what earns high-fives, so the permission prompt makes sense now.
      if (
        finishedSummary.hasCreatedRestroom &&
        store.get(savedProfileAtom)?.pushEnabled
      ) {
        push.register();
      }
    },
  };
}
