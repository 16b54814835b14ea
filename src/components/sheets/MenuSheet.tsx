import {type ReactElement, useRef} from 'react';
import type {Action} from '../buttons/Action';
import {Card} from '../content/Card';
import {InfoRow} from '../content/InfoRow';
import type {Glyph} from '../icons/Icon';
import {Sheet, type SheetProps} from './Sheet';

export interface MenuAction extends Action {
  icon: Glyph;
  hint?: string;
  destructive?: boolean;
}

interface MenuSheetProps extends Pick<
  SheetProps,
  'open' | 'title' | 'onClose'
> {
  actions: readonly MenuAction[];
}

/** The chosen action runs once the menu has gone, so it may open a sheet or a system dialog. */
export function MenuSheet({actions, ...sheet}: MenuSheetProps): ReactElement {
  const chosen = useRef<MenuAction>(null);

  const choose = (action: MenuAction): void => {
    chosen.current = action;
    sheet.onClose();
  };
  const runChosen = (): void => {
    chosen.current?.onPress();
    chosen.current = null;
  };

  return (
    <Sheet {...sheet} onClosed={runChosen}>
      <Card padding="rows">
        {actions.map(action => (
          <InfoRow
            key={action.label}
            icon={action.icon}
            title={action.label}
            subtitle={action.hint}
            destructive={action.destructive}
            disabled={action.disabled}
            trailing={null}
            onPress={() => choose(action)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
