import {answers, type Answer, type SentInvitation} from '@turnout/contract';

export interface AnswerGroup {
  answer: Answer;
  invitations: SentInvitation[];
}

/** A group for each answer that somebody gave, best news first. */
export function groupByAnswer(sent: SentInvitation[]): AnswerGroup[] {
  return answers
    .map(answer => ({
      answer,
      invitations: sent.filter(each => each.answer === answer),
    }))
    .filter(({invitations}) => invitations.length > 0);
}
