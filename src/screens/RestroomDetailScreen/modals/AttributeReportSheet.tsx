import Check from 'lucide-react-native/icons/check';
import {View} from 'react-native';

import type {AttributeReport} from '@/api/generated';
import {Button} from '@/components/Button';
import {
  ATTRIBUTE_VALUE_LABELS,
  type AttributeName,
  WHEELCHAIR_EXPLANATION,
} from '@/domain/attributes';
import {useSendAction} from '@/hooks/useSendAction';
import {Sheet} from '@/modals/Sheet';
import {SheetHeader} from '@/modals/SheetHeader';

type Answer = NonNullable<AttributeReport[AttributeName]>;

const QUESTIONS: Record<
  AttributeName,
  {title: string; description: string; answers: Answer[]}
> = {
  wheelchair: {
    title: 'Is it wheelchair accessible?',
    description: WHEELCHAIR_EXPLANATION,
    answers: ['yes', 'no'],
  },
  changingTable: {
    title: 'Is there a changing table?',
    description: 'Your answer helps parents find one with the filter.',
    answers: ['yes', 'no'],
  },
  fee: {
    title: 'Is it free to use?',
    description: 'Your answer helps others find a free one with the filter.',
    answers: ['free', 'paid'],
  },
};

interface AttributeReportSheetProps {
  restroomId: string;
  /** Null hides the sheet. */
  name: AttributeName | null;
  ownReport: AttributeReport;
  onClose: () => void;
}

export function AttributeReportSheet({
  restroomId,
  name,
  ownReport,
  onClose,
}: AttributeReportSheetProps) {
  const sendAction = useSendAction();
  const attributeName = name ?? 'wheelchair';
  const {title, description, answers} = QUESTIONS[attributeName];
  const ownAnswer = ownReport[attributeName];

  function sendAnswer(answer: Answer | null) {
    onClose();
    sendAction({
      kind: 'reportAttributes',
      payload: {restroomId, report: {[attributeName]: answer}},
    });
  }

  return (
    <Sheet isVisible={name !== null} onClose={onClose} label={title}>
      <SheetHeader title={title} description={description} onClose={onClose} />
      <View className="gap-2 px-5">
        <View className="flex-row gap-2">
          {answers.map(answer => (
            <Button
              key={answer}
              label={ATTRIBUTE_VALUE_LABELS[answer]}
              variant={answer === ownAnswer ? 'primary' : 'subtle'}
              icon={answer === ownAnswer ? Check : undefined}
              accessibilityHint={
                answer === ownAnswer ? 'Your current answer' : undefined
              }
              className="flex-1"
              onPress={() => sendAnswer(answer)}
            />
          ))}
        </View>
        {ownAnswer && (
          <Button
            label="Remove my answer"
            variant="link"
            onPress={() => sendAnswer(null)}
          />
        )}
      </View>
    </Sheet>
  );
}
