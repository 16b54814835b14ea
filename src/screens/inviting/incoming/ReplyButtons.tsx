import type {ApiError} from '@turnout/contract';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {ButtonProps} from '../../../components/buttons/Button';
import {ProblemNotice} from '../../shared/ProblemNotice';
import {WriteButton} from '../../shared/WriteButton';

export interface Reply {
  /** Accept or, while the event is full, its waiting list. Null once on that. */
  yes: ButtonProps | null;
  no: ButtonProps;
  error: ApiError | null;
}

export function ReplyButtons({yes, no, error}: Reply): ReactElement {
  return (
    <>
      <ProblemNotice problem={error} />
      <View className="flex-row flex-wrap gap-x-3 gap-y-2">
        <WriteButton variant="outline" className="grow" {...no} />
        {yes && <WriteButton className="grow" {...yes} />}
      </View>
    </>
  );
}
