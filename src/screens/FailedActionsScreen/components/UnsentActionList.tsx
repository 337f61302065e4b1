import {FlashList} from '@shopify/flash-list';
import {useAtomValue} from 'jotai';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import {View} from 'react-native';

import {Divider} from '@/components/Divider';
import {SectionBand} from '@/components/SectionBand';
import {StateMessage} from '@/components/StateMessage';
import {useBottomPadding} from '@/hooks/useBottomPadding';
import type {FailedAction, PendingAction} from '@/offline/PendingAction';
import {failedActionsAtom, pendingActionsAtom} from '@/offline/actionAtoms';

import {ActionSummary} from './ActionSummary';
import {FailedActionCard} from './FailedActionCard';
import {WaitingHeader} from './WaitingHeader';

type Row =
  | {type: 'failed'; key: string; failedAction: FailedAction}
  | {type: 'waitingHeader'; key: string}
  | {type: 'pending'; key: string; action: PendingAction};

function listRows(
  failedActions: FailedAction[],
  pendingActions: PendingAction[],
): Row[] {
  const failedRows = failedActions.map((failedAction): Row => ({
    type: 'failed',
    key: `failed-${failedAction.action.id}`,
    failedAction,
  }));
  const pendingRows = pendingActions.map((action): Row => ({
    type: 'pending',
    key: action.id,
    action,
  }));
  return pendingRows.length === 0
    ? failedRows
    : [
        ...failedRows,
        {type: 'waitingHeader', key: 'waitingHeader'},
        ...pendingRows,
      ];
}

function RowSeparator({leadingItem}: {leadingItem: Row}) {
  return leadingItem.type === 'failed' ? (
    <SectionBand />
  ) : (
    <Divider className="mx-5" />
  );
}

interface UnsentActionListProps {
  onDiscard: (failedAction: FailedAction) => void;
}

export function UnsentActionList({onDiscard}: UnsentActionListProps) {
  const rows = listRows(
    useAtomValue(failedActionsAtom),
    useAtomValue(pendingActionsAtom),
  );
  const paddingBottom = useBottomPadding();

  function renderRow({item}: {item: Row}) {
    switch (item.type) {
      case 'failed':
        return (
          <FailedActionCard
            failedAction={item.failedAction}
            onDiscard={onDiscard}
          />
        );
      case 'waitingHeader':
        return <WaitingHeader />;
      case 'pending':
        return (
          <View className="px-5 py-4">
            <ActionSummary action={item.action} />
          </View>
        );
    }
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      renderItem={renderRow}
      ItemSeparatorComponent={RowSeparator}
      // By default the list would scroll past a failure that arrives at the top.
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={{paddingBottom}}
      ListEmptyComponent={
        <StateMessage
          icon={CloudCheck}
          tone="success"
          title="Everything’s sent"
          description="Anything you add without a connection waits here until it can be sent."
          className="pt-24"
        />
      }
    />
  );
}
