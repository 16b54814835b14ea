import {useState, type ReactElement} from 'react';
import {useAndroidBack} from '../shared/useAndroidBack';
import {NewPasswordStep} from './guest/NewPasswordStep';
import {RequestCodeStep} from './guest/RequestCodeStep';

export function ResetPasswordScreen(): ReactElement {
  const [sentTo, setSentTo] = useState<string | null>(null);
  const startOver = (): void => setSentTo(null);
  useAndroidBack(sentTo !== null, startOver);

  return sentTo ? (
    <NewPasswordStep email={sentTo} onWrongAddress={startOver} />
  ) : (
    <RequestCodeStep onSent={setSentTo} />
  );
}
