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
  const visibility = useIsFocused() ? '' : 'web:invisible';

  return (
    <View className={`flex-1 bg-page ${visibility}`}>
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
