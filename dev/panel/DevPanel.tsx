import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {Button} from '../../src/components/buttons/Button';
import {Text} from '../../src/components/Text';
import type {Backstage} from './Backstage';
import {ClockSection} from './ClockSection';
import {InboxSection} from './InboxSection';
import {LoginSection} from './LoginSection';
import {PositionSection} from './PositionSection';
import {useSummons} from './useSummons';

const ROOM_FOR_BOTH = 1024;

export function DevPanel({
  backstage,
}: {
  backstage: Backstage;
}): ReactElement | null {
  const fitsBeside = useWindowDimensions().width >= ROOM_FOR_BOTH;
  const {isSummoned, dismiss} = useSummons();
  if (!fitsBeside && !isSummoned) {
    return null;
  }

  return (
    <aside
      aria-label="Dev panel"
      className={fitsBeside ? 'dev-panel beside' : 'dev-panel instead'}>
      <View className="gap-3 p-4">
        <View className="flex-row items-center justify-between px-1">
          <Text variant="subheading">Dev panel</Text>
          {!fitsBeside && (
            <Button size="small" label="Back to the app" onPress={dismiss} />
          )}
        </View>
        <LoginSection />
        <PositionSection />
        <ClockSection moveClock={backstage.moveClock} />
        <InboxSection readMail={backstage.readMail} />
      </View>
    </aside>
  );
}
