import type {EventDetail} from '@turnout/contract';

export interface EventSheetProps {
  event: EventDetail;
  open: boolean;
  onClose(): void;
}
