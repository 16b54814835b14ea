import {randomUUID} from 'node:crypto';
import {milestoneNotices} from '@turnout/contract';
import {player} from '../../../dev/demo/logins';
import {personId} from '../../../dev/demo/people';
import type {Act} from '../Act';
import type {Step} from '../Stage';
import {closeSheet, go, press, see, startAs} from '../steps';

const reachMilestones: Step = async ({town: {backend}}) => {
  const newTrophies = [{kind: 'player', tier: 'silver'}];
  for (const milestone of milestoneNotices({newLevels: [7], newTrophies})) {
    await backend.insert('notifications', {
      ...milestone,
      userId: personId(player.name),
      batchId: randomUUID(),
      createdAt: backend.clock.now(),
    });
  }
};

// prettier-ignore
export const progress: Act = {
  scenes: {
    'new-level':   [reachMilestones, startAs(player.name, '/progress'), see('Level up!')],
    'new-trophy':  [press('Not now'), see('New trophy!')],
    'overview':    [closeSheet],
    'voucher':     [press(/^Claim/), see('Your voucher')],
    'rewards':     [closeSheet, press('Show earlier rewards')],
    'trophies':    [go('/trophies'), see('Superplayer')],
    'history':     [go('/points'), see(/^\+\d+$/)],
  },
};
