import Star from 'lucide-react-native/icons/star';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {SubmitButton} from '@/components/form/SubmitButton';
import {formatCount} from '@/domain/plural';
import {formatRestroomName} from '@/domain/restroomName';
import {useSendAction} from '@/hooks/useSendAction';
import {Sheet, type SheetControlProps} from '@/modals/Sheet';
import {SheetHeader} from '@/modals/SheetHeader';

import type {SectionProps} from '../SectionProps';
import {useSheetForm} from '../hooks/useSheetForm';

const TITLE = 'How was it?';
const STAR_LABELS = ['Last resort', 'Not great', 'Fine', 'Good', 'Spotless'];

export function RateSheet({
  restroom,
  viewer,
  isVisible,
  onClose,
}: SheetControlProps & Pick<SectionProps, 'restroom' | 'viewer'>) {
  const form = useSheetForm<number>(onClose);
  const sendAction = useSendAction();
  const restroomId = restroom.id;
  const stars = form.choice ?? viewer.stars ?? 0;
  const points = viewer.availablePoints?.rate;

  function removeRating() {
    form.cancel();
    sendAction({kind: 'deleteRating', payload: {restroomId}});
  }
  return (
    <Sheet isVisible={isVisible} onClose={form.cancel} label={TITLE}>
      <SheetHeader
        title={TITLE}
        description={formatRestroomName(restroom)}
        onClose={form.cancel}
      />
      <View className="gap-2 px-5">
        <View
          role="radiogroup"
          aria-label="Rating"
          className="flex-row justify-center gap-1 pt-2">
          {STAR_LABELS.map((label, index) => (
            <Touchable
              key={label}
              role="radio"
              aria-label={formatCount(index + 1, 'star')}
              accessibilityHint={label}
              aria-checked={stars === index + 1}
              onPress={() => form.setChoice(index + 1)}
              className="p-1.5">
              <Icon
                source={Star}
                size={40}
                color={index < stars ? 'pin-portable' : 'border-strong'}
                isFilled={index < stars}
              />
            </Touchable>
          ))}
        </View>
        <Text className="pb-4 text-center font-semibold text-text-secondary">
          {STAR_LABELS[stars - 1] ?? 'Tap a star'}
        </Text>
        <SubmitButton
          label="Submit"
          points={points}
          isDisabled={stars === 0}
          submission={form.submission}
          onSubmit={() =>
            form.submitAndClose(
              {kind: 'rateRestroom', payload: {restroomId, stars}},
              points === 0 ? 'Your rating is saved.' : undefined,
            )
          }
        />
        {viewer.stars !== null && !form.submission.isSubmitting && (
          <Button
            label="Remove my rating"
            variant="link"
            onPress={removeRating}
          />
        )}
      </View>
    </Sheet>
  );
}
