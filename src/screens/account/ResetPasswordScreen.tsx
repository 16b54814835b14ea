import {useState, type ReactElement} from 'react';
import {NewPasswordStep} from './guest/NewPasswordStep';
import {RequestCodeStep} from './guest/RequestCodeStep';

export function ResetPasswordScreen(): ReactElement {
  const [sentTo, setSentTo] = useState<string | null>(null);

  return sentTo ? (
    <NewPasswordStep email={sentTo} onWrongAddress={() => setSentTo(null)} />
  ) : (
    <RequestCodeStep onSent={setSentTo} />
  );
}
