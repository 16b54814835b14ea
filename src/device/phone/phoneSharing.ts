import Clipboard from '@react-native-clipboard/clipboard';
import {Platform} from 'react-native';
import Share from 'react-native-share';
import {toFileName} from '../fileName';
import type {SharingService} from '../sharing';

function toBase64(text: string): string {
  return btoa(String.fromCharCode(...new TextEncoder().encode(text)));
}

export const phoneSharing: SharingService = {
  async shareLink({title, message, url}) {
    const {success} = await Share.open({
      title,
      subject: title,
      message,
      url,
      failOnCancel: false,
    });
    return success ? 'shared' : 'dismissed';
  },

  async copy(text) {
    Clipboard.setString(text);
  },

  async addToCalendar({title, ics}) {
    const name = toFileName(title);
    await Share.open({
      title,
      url: `data:text/calendar;base64,${toBase64(ics)}`,
      // Android adds the extension by itself, and iOS does not.
      filename: Platform.OS === 'ios' ? `${name}.ics` : name,
      // The library's file provider serves the internal cache only.
      useInternalStorage: true,
      // Android's calendars offer to open such a file, not to receive it.
      showAppsToView: true,
      failOnCancel: false,
    });
  },
};
