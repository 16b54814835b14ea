import {
  advance,
  awardsFor,
  codeFrom,
  codeLength,
  endOf,
  milestoneNotices,
  rewardFor,
  type Advance,
} from '@turnout/contract';
import {parse} from 'uuid';
import type {AttendedEvent} from './attendance';
import {rewards} from './rewards';
import {demoId} from './seeded';
import type {Keyed, Row, World, WorldUser} from './World';

type Entry = Keyed<'pointEntries'>;

interface Career extends Pick<
  World,
  'earnedRewards' | 'trophies' | 'notifications'
> {
  user: WorldUser;
}

export function entriesFor({event, registrations}: AttendedEvent): Entry[] {
  const completions = registrations
    .filter(({state}) => state === 'completed')
    .map(({userId, minutes = null}) => ({userId, minutes}));
  const hostUserId = event.hostUserId ?? null;
  const others = completions.filter(({userId}) => userId !== hostUserId);
  return awardsFor({...event, hostUserId}, completions, others.length).map(
    award => ({
      ...award,
      id: demoId('entry', event.id, award.userId, award.kind),
      eventId: event.id,
      createdAt: endOf(event),
    }),
  );
}

function claimed(
  userId: string,
  level: number,
  claimedAt: Date,
): Row<'earnedRewards'> {
  const bytes = parse(demoId('voucher', userId, level)).slice(0, codeLength);
  return {
    ...rewardFor(level, rewards),
    userId,
    level,
    claimedAt,
    reference: codeFrom(bytes),
  };
}

function shownNotices(
  userId: string,
  gains: Advance,
  createdAt: Date,
): World['notifications'] {
  return milestoneNotices(gains).map(milestone => {
    const id = demoId('milestone', userId, milestone.targetId);
    return {
      ...milestone,
      id,
      batchId: id,
      userId,
      createdAt,
      read: true,
      celebrated: true,
    };
  });
}

/** All that follows from one person's entries. The latest reward is unclaimed. */
export function careerOf(user: WorldUser, entries: Entry[]): Career {
  const userId = user.id;
  let score = {playPoints: 0, influencePoints: 0, supportPoints: 0, level: 1};
  const steps = entries
    .filter(entry => entry.userId === userId)
    .map(entry => {
      const gains = advance(score, [entry]);
      score = gains.score;
      return {gains, at: entry.createdAt};
    });

  return {
    user: {...user, ...score},
    earnedRewards: steps.flatMap(({gains, at}) =>
      gains.newLevels.map(level =>
        level < score.level ? claimed(userId, level, at) : {userId, level},
      ),
    ),
    trophies: steps.flatMap(({gains, at}) =>
      gains.newTrophies.map(trophy => ({...trophy, userId, earnedAt: at})),
    ),
    notifications: steps.flatMap(({gains, at}) =>
      shownNotices(userId, gains, at),
    ),
  };
}
