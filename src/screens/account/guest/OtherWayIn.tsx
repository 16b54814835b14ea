import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Action} from '../../../components/buttons/Action';
import {TextLink} from '../../../components/buttons/TextLink';
import {Text} from '../../../components/Text';

export function OtherWayIn({
  question,
  ...link
}: Action & {question: string}): ReactElement {
  return (
    <View className="-my-2 flex-row flex-wrap items-center justify-center gap-x-1">
      <Text tone="quiet">{question}</Text>
      <TextLink role="link" {...link} />
    </View>
  );
}
