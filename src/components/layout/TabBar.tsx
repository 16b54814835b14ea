import type {ReactElement} from 'react';
import {View} from 'react-native';
import {shadows} from '../../theme/shadows';
import {Fade} from '../artwork/Fade';
import {TabBarItem, type TabLook} from './TabBarItem';
import {TAB_BAR_HEIGHT, useTabBarLift} from './useTabBarRoom';

/** Content has faded out before it reaches the bar's widest point. */
const COVERED_SHARE = 0.85;

interface TabBarProps<Key> {
  tabs: readonly (TabLook & {key: Key})[];
  activeKey: Key;
  onSelect: (key: Key) => void;
}

/** Floats over the content, which leaves `useTabBarRoom()` free under its last row. */
export function TabBar<Key extends string>({
  tabs,
  activeKey,
  onSelect,
}: TabBarProps<Key>): ReactElement {
  const bottom = useTabBarLift();

  return (
    <>
      <View
        className="pointer-events-none absolute inset-x-0 bottom-0 bg-page"
        style={{height: bottom + TAB_BAR_HEIGHT * COVERED_SHARE}}>
        <Fade to="page" />
      </View>
      <View
        role="tablist"
        className="absolute inset-x-3 flex-row rounded-full border border-hairline bg-card p-1.5 roomy:inset-x-[18px]"
        style={[shadows.floating, {bottom, height: TAB_BAR_HEIGHT}]}>
        {tabs.map(({key, ...tab}) => (
          <TabBarItem
            key={key}
            {...tab}
            active={key === activeKey}
            onPress={() => onSelect(key)}
          />
        ))}
      </View>
    </>
  );
}
