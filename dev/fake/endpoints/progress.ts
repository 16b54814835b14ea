import {
  activeWeeks,
  claimableReward,
  describeReward,
  rewardFor,
  wholeList,
} from '@turnout/contract';
import type {Handlers} from '../context';
import {placed} from '../eventRows';
import {inserted, paginate} from '../ordering';
import {randomCode} from '../randomCode';

export const progressHandlers = {
  getProgress({db, user, userId}) {
    const catalog = db.rewards.all();
    return {
      ...user,
      rewards: db.earnedRewards
        .all({userId})
        .sort((a, b) => b.level - a.level)
        .flatMap(row => describeReward(row, catalog) ?? []),
      nextReward: rewardFor(user.level + 1, catalog),
      trophies: db.trophies.all({userId}),
    };
  },

  listActiveWeeks({db, userId, now}, {query}) {
    const sessions = db.registrations
      .all({userId, state: 'completed'})
      .map(({eventId, minutes}) => ({
        ...db.events.get({id: eventId}),
        minutes,
      }));
    return wholeList(activeWeeks(sessions, query.timeZone, now));
  },

  listPointEntries(context, {query}) {
    const {db, userId} = context;
    const entries = db.pointEntries.all({userId}).map(entry => ({
      ...entry,
      event: placed(context, db.events.get({id: entry.eventId})),
    }));
    return paginate(entries, inserted, 'desc', query);
  },

  claimReward({db, userId, now}, {params: {level}}) {
    const earned = db.earnedRewards.find({userId, level});
    const reward = claimableReward(earned, db.rewards.all());
    const claim = {...reward, claimedAt: now, reference: randomCode()};
    db.earnedRewards.update({userId, level}, claim);
    return claim;
  },
} satisfies Partial<Handlers>;
