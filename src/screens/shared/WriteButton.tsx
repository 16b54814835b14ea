import type {ReactElement} from 'react';
import {Button, type ButtonProps} from '../../components/buttons/Button';
import {useIsOffline} from '../../store/connection';

/** A button that changes data, and so is disabled while offline. */
export function WriteButton({disabled, ...props}: ButtonProps): ReactElement {
  return <Button {...props} disabled={useIsOffline() || disabled} />;
}
