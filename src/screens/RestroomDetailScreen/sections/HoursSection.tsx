import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Clock from 'lucide-react-native/icons/clock';
import {useState} from 'react';
import {View} from 'react-native';

import type {Restroom} from '@/api/generated';
import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {getWeeklyHours} from '@/domain/weeklyHours';
import {useNow} from '@/hooks/useNow';
import {useServices} from '@/services/ServicesContext';
import {mergeClasses} from '@/theme/mergeClasses';

function HoursLine({text}: {text: string}) {
  return (
    <>
      <Icon source={Clock} size={18} color="text-secondary" />
      <Text className="text-label text-text-secondary">Hours</Text>
      <Text className="flex-1 pl-2 text-right font-medium">{text}</Text>
    </>
  );
}

export function HoursSection({restroom}: {restroom: Restroom}) {
  const now = useNow();
  const {uses24HourClock} = useServices().locale;
  const [isExpanded, setIsExpanded] = useState(false);
  const week = getWeeklyHours(restroom.openingSchedule, now, uses24HourClock);

  if (week === null || week.summary !== null) {
    return (
      <View className="flex-row items-center gap-2 py-1">
        <HoursLine text={week?.summary ?? restroom.hours ?? 'Not listed'} />
      </View>
    );
  }
  const todayText = `Today: ${week.days[0]?.hours}`;
  return (
    <View className="-my-2">
      <Touchable
        aria-label={`Hours. ${todayText}`}
        accessibilityHint="Shows the whole week"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="flex-row items-center gap-2">
        <HoursLine text={todayText} />
        <Icon
          source={isExpanded ? ChevronUp : ChevronDown}
          color="text-secondary"
        />
      </Touchable>
      {isExpanded && (
        <View className="mb-2 gap-1.5 rounded-tile bg-surface-muted px-4 py-3">
          {week.days.map(({weekday, hours}, index) => {
            const textClass = mergeClasses(
              'text-prose',
              index === 0 && 'font-semibold',
            );
            return (
              <View accessible key={weekday} className="flex-row gap-3">
                <Text className={textClass}>{weekday}</Text>
                <Text className={`flex-1 text-right ${textClass}`}>
                  {hours}
                </Text>
              </View>
            );
          })}
        </View>
      )}
    </View>
  );
}
