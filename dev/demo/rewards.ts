import type {Reward, RewardImageId} from '@turnout/contract';

// prettier-ignore
const fromLevelTwo: [RewardImageId, title: string, description: string][] = [
  ['badge', 'Turnout pin badge', 'Pick it up at any club kiosk.'],
  ['coffee', 'Post-game coffee', 'Any hot drink at the Lakeside Arena kiosk.'],
  ['star', 'Guest training pass', 'One members’ session with a club of your choice.'],
  ['gift', 'Grip tape and ball set', 'Pick it up at Wrightwood Hall’s front desk.'],
  ['bottle', 'Club water bottle', 'Steel, 750 ml, in your club’s colours.'],
  ['ticket', 'Home game ticket', 'A front-row seat at a Lakeside FBC play-off game.'],
  ['shirt', 'Training shirt', 'With your name on the back.'],
  ['medal', 'An hour with a coach', 'One to one, in the sport of your choice.'],
  ['crown', 'Season pass', 'A reserved seat at every home game of one club.'],
];

export const rewards: Reward[] = fromLevelTwo.map(
  ([imageId, title, description], index) => ({
    level: index + 2,
    title,
    description,
    imageId,
  }),
);
