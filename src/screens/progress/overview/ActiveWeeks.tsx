import type {ActiveWeek} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/content/Card';
import {SectionHeader} from '../../../components/content/SectionHeader';
import {Text} from '../../../components/Text';
import {useActiveWeeks} from '../../../hooks/progress/points';
import {formatShortDay} from '../../../utils/formatTime';
import {Pending} from '../../shared/Pending';

const BAR_HEIGHT = {min: 6, max: 84};

interface BarProps {
  week: ActiveWeek;
  most: number;
  isCurrent: boolean;
}

function Bar({week, most, isCurrent}: BarProps): ReactElement {
  const {t} = useTranslation();
  const {minutes} = week;
  const height = Math.max(BAR_HEIGHT.min, (BAR_HEIGHT.max * minutes) / most);
  const fill = isCurrent ? 'bg-iris' : 'bg-lime';

  return (
    <View
      accessible
      role="img"
      aria-label={t('progress.weeks.bar', {
        count: minutes,
        week: formatShortDay(week.monday),
      })}
      className="flex-1 items-center gap-1">
      <Text variant="tag" tone="quiet" maxFontSizeMultiplier={1.2}>
        {minutes}
      </Text>
      <View
        className={`w-3/4 rounded-lg ${minutes > 0 ? fill : 'bg-hairline'}`}
        style={{height}}
      />
    </View>
  );
}

function Chart({weeks}: {weeks: ActiveWeek[]}): ReactElement {
  const {t} = useTranslation();
  const most = Math.max(1, ...weeks.map(week => week.minutes));

  return (
    <Card className="gap-2">
      <View className="flex-row items-end">
        {weeks.map(week => (
          <Bar
            key={week.monday}
            week={week}
            most={most}
            isCurrent={week === weeks.at(-1)}
          />
        ))}
      </View>
      <View className="flex-row justify-between px-1">
        <Text variant="caption" tone="quiet">
          {weeks[0] && formatShortDay(weeks[0].monday)}
        </Text>
        <Text variant="caption" tone="quiet">
          {t('progress.weeks.current')}
        </Text>
      </View>
    </Card>
  );
}

export function ActiveWeeks(): ReactElement {
  const {t} = useTranslation();
  const read = useActiveWeeks();

  return (
    <>
      <SectionHeader
        title={t('progress.weeks.title')}
        note={t('progress.weeks.note')}
        className="mt-1"
      />
      {read.data ? (
        <Chart weeks={read.data.items} />
      ) : (
        <Pending compact read={read} />
      )}
    </>
  );
}
