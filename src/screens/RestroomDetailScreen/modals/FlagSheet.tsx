import UserX from 'lucide-react-native/icons/user-x';
import {View} from 'react-native';

import {describeError} from '@/api/describeError';
import type {Author, FlagReason, FlagTargetType} from '@/api/generated';
import {Button} from '@/components/Button';
import {RadioCard} from '@/components/RadioCard';
import {SubmitButton} from '@/components/form/SubmitButton';
import {useBlockUser} from '@/hooks/useBlockUser';
import {useToast} from '@/hooks/useToast';
import {Sheet} from '@/modals/Sheet';
import {SheetHeader} from '@/modals/SheetHeader';

import {useSheetForm} from '../hooks/useSheetForm';

const REASONS: {reason: FlagReason; title: string}[] = [
  {reason: 'wrong', title: 'Wrong information'},
  {reason: 'offensive', title: 'Offensive'},
  {reason: 'spam', title: 'Spam or advertising'},
  {reason: 'other', title: 'Something else'},
];

export interface FlagTarget {
  type: FlagTargetType;
  id: string;
  /** Set for a note or a story, whose author can be blocked. */
  author?: Author;
}

interface FlagSheetProps {
  restroomId: string;
  /** Null hides the sheet. */
  target: FlagTarget | null;
  onClose: () => void;
}

export function FlagSheet({restroomId, target, onClose}: FlagSheetProps) {
  const showToast = useToast();
  const blockMutation = useBlockUser();
  const form = useSheetForm<FlagReason>(onClose);
  const title = `Flag this ${target?.type}`;
  const author = target?.author;

  function submitFlag() {
    if (target && form.choice) {
      form.submitAndClose(
        {
          kind: 'flagContent',
          payload: {
            restroomId,
            targetType: target.type,
            targetId: target.id,
            reason: form.choice,
          },
        },
        'Thanks. A moderator will take a look.',
      );
    }
  }

  function blockAuthor({id, displayName}: Author) {
    blockMutation.mutate(id, {
      onSuccess: () => {
        showToast(`${displayName} is blocked. Undo it in your profile.`);
        form.cancel();
      },
      onError: error => showToast(describeError(error), 'error'),
    });
  }

  return (
    <Sheet isVisible={target !== null} onClose={form.cancel} label={title}>
      <SheetHeader
        title={title}
        description="A moderator will review it. Nobody is told who flagged it."
        onClose={form.cancel}
      />
      <View className="gap-2 px-5">
        <View role="radiogroup" aria-label="Reason" className="gap-2 pb-3">
          {REASONS.map(option => (
            <RadioCard
              key={option.reason}
              title={option.title}
              isSelected={option.reason === form.choice}
              onPress={() => form.setChoice(option.reason)}
            />
          ))}
        </View>
        <SubmitButton
          label="Send flag"
          isDisabled={form.choice === null}
          submission={form.submission}
          onSubmit={submitFlag}
        />
        {author && (
          <Button
            label={`Block ${author.displayName}`}
            accessibilityHint="Hides their notes and stories from you"
            icon={UserX}
            variant="link"
            isLoading={blockMutation.isPending}
            onPress={() => blockAuthor(author)}
          />
        )}
      </View>
    </Sheet>
  );
}
