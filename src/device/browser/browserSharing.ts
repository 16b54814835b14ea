import {toFileName} from '../fileName';
import type {SharingService} from '../sharing';

export const browserSharing: SharingService = {
  async shareLink({title, message, url}) {
    // Several desktop browsers have no share sheet.
    if (!navigator.share) {
      await navigator.clipboard.writeText(url);
      return 'copied';
    }
    try {
      await navigator.share({title, text: message, url});
      return 'shared';
    } catch (error) {
      if (error instanceof DOMException && error.name === 'AbortError') {
        return 'dismissed';
      }
      throw error;
    }
  },

  copy: async text => navigator.clipboard.writeText(text),

  async addToCalendar({title, ics}) {
    const link = document.createElement('a');
    link.href = `data:text/calendar;charset=utf-8,${encodeURIComponent(ics)}`;
    link.download = `${toFileName(title)}.ics`;
    link.click();
  },
};
