import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useState} from 'react';

import {PagedListView} from '@/components/PagedListView';
import {ScreenLayout} from '@/components/ScreenLayout';
import {SectionBand} from '@/components/SectionBand';
import {StateMessage} from '@/components/StateMessage';
import {useModerationQueue} from '@/hooks/useModerationQueue';

import {ModerationCard} from './components/ModerationCard';
import {FiltersSection, type QueueFilter} from './sections/FiltersSection';

const EMPTY_STATES = {
  open: {
    title: 'Nothing to review',
    description: 'Flagged pins, notes and stories appear here.',
  },
  hidden: {
    title: 'Nothing is hidden',
    description: 'What moderators hide stays here, so it can be restored.',
  },
};

export function ModerationQueueScreen() {
  const [filter, setFilter] = useState<QueueFilter>({state: 'open'});
  const queue = useModerationQueue(filter.state, filter.targetType);
  return (
    <ScreenLayout title="Moderation queue">
      <FiltersSection filter={filter} onChange={setFilter} />
      <PagedListView
        list={queue}
        errorTitle="We couldn’t load the queue"
        emptyState={
          <StateMessage
            icon={ShieldCheck}
            tone="success"
            {...EMPTY_STATES[filter.state]}
          />
        }
        Separator={SectionBand}
        renderItem={item => <ModerationCard item={item} />}
      />
    </ScreenLayout>
  );
}
