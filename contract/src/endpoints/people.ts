import * as z from 'zod';
import {idSchema, listOf, pageQuerySchema} from '../schemas/common';
import {pastGameSchema} from '../schemas/invitations';
import {
  candidateSchema,
  nameSearchSchema,
  personCardSchema,
  personSchema,
  reportSchema,
} from '../schemas/people';
import {byId, type EndpointGroup} from './Endpoint';

const forEvent = z.object({eventId: idSchema.optional()});

export const peopleEndpoints = {
  searchPeople: {
    method: 'GET',
    path: '/users',
    summary: 'Search by display name, blind to case and accents',
    query: forEvent.extend({q: nameSearchSchema}),
    response: listOf(candidateSchema),
  },
  listTeammates: {
    method: 'GET',
    path: '/me/teammates',
    summary: 'People one has played with, most games first',
    query: forEvent,
    response: listOf(candidateSchema),
  },
  listPastGames: {
    method: 'GET',
    path: '/me/past-games',
    summary: 'The latest games played or hosted, with their other players',
    response: listOf(pastGameSchema),
  },
  getPerson: {
    method: 'GET',
    path: '/users/:id',
    summary: 'A person’s card',
    params: byId,
    response: personCardSchema,
  },
  listBlocked: {
    method: 'GET',
    path: '/me/blocks',
    summary: 'People one has blocked, newest first',
    query: pageQuerySchema,
    response: listOf(personSchema),
  },
  block: {
    method: 'PUT',
    path: '/users/:id/block',
    summary: 'Hide two people from each other',
    params: byId,
  },
  unblock: {
    method: 'DELETE',
    path: '/users/:id/block',
    summary: 'Lift a block',
    params: byId,
  },
  reportPerson: {
    method: 'POST',
    path: '/users/:id/report',
    summary: 'Report a person to the operator',
    params: byId,
    body: reportSchema,
  },
  reportEvent: {
    method: 'POST',
    path: '/events/:id/report',
    summary: 'Report an event to the operator',
    params: byId,
    body: reportSchema,
  },
} as const satisfies EndpointGroup;
