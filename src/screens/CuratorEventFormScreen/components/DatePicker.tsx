import {
  type CalendarActiveDateRange,
  type CalendarDayMetadata,
  useCalendar,
} from '@marceloterreiro/flash-calendar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import moment from 'moment-timezone';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconButton} from '@/components/IconButton';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {mergeClassNames} from '@/theme/mergeClassNames';

export type DateRange = Required<CalendarActiveDateRange>;

/** Every date is `YYYY-MM-DD`, with no time zone. */
interface Props {
  initialDate: string;
  range: DateRange;
  minDate?: string;
  onSelect: (date: string) => void;
}

export function DatePicker({initialDate, range, minDate, onSelect}: Props) {
  const {t} = useTranslation();
  const [month, setMonth] = useState(() =>
    moment(initialDate).startOf('month'),
  );
  const {calendarRowMonth, weekDaysList, weeksList} = useCalendar({
    calendarMonthId: month.format('YYYY-MM-DD'),
    calendarFirstDayOfWeek: 'monday',
    calendarActiveDateRanges: [range],
    calendarMinDateId: minDate,
    getCalendarMonthFormat: date => moment(date).format('MMMM YYYY'),
    getCalendarWeekDayFormat: date => moment(date).format('ddd'),
    getCalendarDayFormat: date => moment(date).format('D'),
  });

  useAnnouncement(calendarRowMonth);

  return (
    <View className="px-1.5">
      <View className="flex-row items-center gap-2 px-3.5 pb-3">
        <Text variant="headline" className="flex-1">
          {calendarRowMonth}
        </Text>
        <IconButton
          icon={ChevronLeft}
          variant="filled"
          label={t('curator.form.previousMonth')}
          onPress={() => setMonth(month.clone().subtract(1, 'month'))}
        />
        <IconButton
          icon={ChevronRight}
          variant="filled"
          label={t('curator.form.nextMonth')}
          onPress={() => setMonth(month.clone().add(1, 'month'))}
        />
      </View>
      <View aria-hidden className="flex-row pb-2">
        {weekDaysList.map(weekday => (
          <Text
            key={weekday}
            variant="captionStrong"
            tone="muted"
            maxFontSizeMultiplier={1.5}
            className="flex-1 text-center">
            {weekday}
          </Text>
        ))}
      </View>
      {/* As high as six weeks, so that the month buttons never move. */}
      <View className="h-[284px] gap-1">
        {weeksList.map((week, weekIndex) => (
          <View key={weekIndex} className="flex-row">
            {week.map(day => (
              <DayCell
                key={day.id}
                day={day}
                onPress={() => onSelect(day.id)}
              />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

interface DayCellProps {
  day: CalendarDayMetadata;
  onPress: () => void;
}

function DayCell({day, onPress}: DayCellProps) {
  const isRangeEnd = day.isStartOfRange || day.isEndOfRange;

  if (day.isDifferentMonth) {
    return <View className="flex-1" />;
  }
  return (
    <Touchable
      aria-label={moment(day.date).format('dddd D MMMM YYYY')}
      disabled={day.isDisabled}
      onPress={onPress}
      className="h-11 flex-1 items-center">
      {day.state === 'active' && (
        <View
          className={mergeClassNames(
            'absolute bottom-0 left-0 right-0 top-0 bg-brand-tint',
            day.isStartOfRange && 'left-1/2',
            day.isEndOfRange && 'right-1/2',
          )}
        />
      )}
      <View
        className={mergeClassNames(
          'h-11 w-11 items-center justify-center rounded-tile border-2 border-transparent',
          day.isToday && 'border-brand',
          isRangeEnd && 'border-brand bg-brand',
        )}>
        <Text
          variant={isRangeEnd ? 'bodyStrong' : 'body'}
          tone={isRangeEnd ? 'onBrand' : 'default'}
          maxFontSizeMultiplier={1.5}>
          {day.displayLabel}
        </Text>
      </View>
    </Touchable>
  );
}
