import type {PropsWithChildren, ReactElement} from 'react';
import {ScrollView, View} from 'react-native';

/** A row of controls that runs through the page's gutters. */
export function SideScroller({
  label,
  children,
}: PropsWithChildren<{label: string}>): ReactElement {
  return (
    <View role="group" aria-label={label} className="-mx-gutter">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-gutter">
        {children}
      </ScrollView>
    </View>
  );
}
