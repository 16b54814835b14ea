import {memberLinks} from '../../src/navigation/links';

test.each([
  ['/', 'Tabs'],
  ['/sign-up', 'Tabs'],
  ['/activities?show=past', 'Tabs'],
  ['/events/7', 'Tabs Event'],
  ['/events/7/', 'Tabs Event'],
  ['/events/7/invite?show=answers', 'Tabs Event Invite'],
  ['/venues/7/new-event', 'Tabs Venue CreateEvent'],
  ['/profile/password', 'Tabs Profile ChangePassword'],
  ['/i/CODE', 'Tabs InviteLink'],
])('a reload at %s stacks %s', (path, screens) => {
  const {routes} = memberLinks.getStateFromPath(path, memberLinks.config);

  expect(routes.map(route => route.name).join(' ')).toBe(screens);
});
