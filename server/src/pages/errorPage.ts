import type {ApiError} from '@turnout/contract';
import type {Page} from './layout';
import {messagePage, type Message} from './messagePage';

function messageFor({code, details}: ApiError): Message {
  switch (code) {
    case 'link_turned_off':
      return {
        picture: 'gone',
        title: 'This link has been turned off',
        text: 'Ask whoever sent it for a new one.',
      };
    case 'link_unknown':
      return {
        picture: 'search',
        title: 'We can’t find this invitation',
        text: 'Check that you have the whole link, or ask for it again.',
      };
    case 'too_many_requests': {
      const minutes = Math.ceil(Number(details?.retryAfterSeconds) / 60);
      const wait = new Intl.RelativeTimeFormat('en').format(minutes, 'minute');
      return {
        picture: 'gone',
        title: 'Too many tries',
        text: `A lot of wrong links were opened from your network. Try again ${wait}.`,
      };
    }
    default:
      return {
        picture: 'offline',
        title: 'That didn’t load',
        text: 'Something went wrong. Reload the page in a moment.',
      };
  }
}

export function errorPage(error: ApiError): Page {
  return messagePage(messageFor(error));
}
