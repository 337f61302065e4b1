import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import {View} from 'react-native';

import type {VerificationOutcome} from '@/api/generated';
import {RadioCard, type RadioCardContent} from '@/components/RadioCard';
import {SubmitButton} from '@/components/form/SubmitButton';
import {formatRestroomName} from '@/domain/restroomName';
import {formatLastVerified} from '@/domain/verification';
import {useNow} from '@/hooks/useNow';
import {Sheet, type SheetControlProps} from '@/modals/Sheet';
import {SheetHeader} from '@/modals/SheetHeader';

import type {SectionProps} from '../SectionProps';
import {useSheetForm} from '../hooks/useSheetForm';

const TITLE = 'Is it still here?';

const OPTIONS: (RadioCardContent & {outcome: VerificationOutcome})[] = [
  {
    outcome: 'present',
    title: 'Still here',
    description: 'I found it and could get in',
    icon: Check,
    tone: 'success',
  },
  {
    outcome: 'gone',
    title: 'Gone',
    description: 'Removed, or not at this spot',
    icon: Ban,
    tone: 'danger',
  },
  {
    outcome: 'locked',
    title: 'Locked',
    description: 'It’s here, but I couldn’t get in',
    icon: Lock,
    tone: 'warning',
  },
];

export function VerifySheet({
  restroom,
  viewer,
  isVisible,
  onClose,
}: SheetControlProps & Pick<SectionProps, 'restroom' | 'viewer'>) {
  const now = useNow();
  const form = useSheetForm<VerificationOutcome>(onClose);
  const outcome = form.choice ?? 'present';
  const points = viewer.availablePoints?.verify;
  return (
    <Sheet isVisible={isVisible} onClose={form.cancel} label={TITLE}>
      <SheetHeader
        title={TITLE}
        description={`${formatRestroomName(restroom)} · ${formatLastVerified(restroom, now)}`}
        onClose={form.cancel}
      />
      <View className="gap-2 px-5">
        <View role="radiogroup" aria-label={TITLE} className="gap-2 pb-3">
          {OPTIONS.map(option => (
            <RadioCard
              key={option.outcome}
              {...option}
              isSelected={option.outcome === outcome}
              onPress={() => form.setChoice(option.outcome)}
            />
          ))}
        </View>
        <SubmitButton
          label="Submit"
          points={points}
          submission={form.submission}
          onSubmit={() =>
            form.submitAndClose(
              {
                kind: 'verifyRestroom',
                payload: {restroomId: restroom.id, outcome},
              },
              points === 0 ? 'Thanks for checking.' : undefined,
            )
          }
        />
      </View>
    </Sheet>
  );
}
