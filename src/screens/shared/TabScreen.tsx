import {useIsFocused, useNavigation} from '@react-navigation/native';
import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';
import {TabHeader} from '../../components/layout/TabHeader';
import {useMe} from '../../hooks/useMe';

/** A tab's frame. Its content leaves `useTabBarRoom()` free at the bottom. */
export function TabScreen({
  title,
  children,
}: PropsWithChildren<{title: string}>): ReactElement {
  const navigation = useNavigation();
  const {level, avatarId} = useMe();
  // A browser only stacks the tabs, so a keyboard could reach those behind.
  // Hidden this way, a tab keeps its styles and layout for when it returns.
  const visibility = useIsFocused() ? '' : 'web:[content-visibility:hidden]';

  return (
    <View className={`flex-1 bg-page web:pointer-events-auto ${visibility}`}>
      <TabHeader
        title={title}
        level={level}
        avatarId={avatarId}
        onOpenProfile={() => navigation.navigate('Profile')}
      />
      {children}
    </View>
  );
}
