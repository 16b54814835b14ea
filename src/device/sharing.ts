interface SharedLink {
  title: string;
  /** Goes before the link, and does not repeat it. */
  message: string;
  url: string;
}

/**
 * `copied` is what a browser with no share sheet does instead. Android can
 * report a finished share as `dismissed`, so that is never shown as a failure.
 */
type ShareOutcome = 'shared' | 'copied' | 'dismissed';

interface CalendarFile {
  /** Names the file. */
  title: string;
  ics: string;
}

export interface SharingService {
  shareLink(link: SharedLink): Promise<ShareOutcome>;
  copy(text: string): Promise<void>;
  addToCalendar(file: CalendarFile): Promise<void>;
}
