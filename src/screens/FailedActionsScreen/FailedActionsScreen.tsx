import {useState} from 'react';

import {ScreenLayout} from '@/components/ScreenLayout';
import type {FailedAction} from '@/offline/PendingAction';

import {DiscardActionSheet} from './components/DiscardActionSheet';
import {UnsentActionList} from './components/UnsentActionList';

export function FailedActionsScreen() {
  const [discardTarget, setDiscardTarget] = useState<FailedAction | null>(null);
  return (
    <ScreenLayout title="Not sent">
      <UnsentActionList onDiscard={setDiscardTarget} />
      <DiscardActionSheet
        failedAction={discardTarget}
        onClose={() => setDiscardTarget(null)}
      />
    </ScreenLayout>
  );
}
