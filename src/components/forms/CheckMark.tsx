import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from '../icons/Icon';
import {CheckIcon} from '../icons/icons';

/** Only the mark: the row around it is the checkbox. */
export function CheckMark({checked}: {checked: boolean}): ReactElement {
  return (
    <View
      className={`h-6 w-6 items-center justify-center rounded-full ${checked ? 'bg-ink' : 'border-[1.5px] border-faint'}`}>
      {checked && <Icon icon={CheckIcon} size={16} color="onInk" />}
    </View>
  );
}
