import {
  endpointNames,
  endpoints,
  eventDetailSchema,
  eventSummarySchema,
  invitationSchema,
  listedEventSchema,
  notificationSchema,
  personSchema,
  problems,
  registrationSchema,
  sessionSchema,
  userSchema,
  venueSchema,
  venueSummarySchema,
} from '@turnout/contract';
import * as z from 'zod';

const sentCodes = Object.entries(problems)
  .filter(([, {status}]) => status > 0)
  .map(([code]) => code);

export const errorSchema = z.object({
  code: z.enum(sentCodes),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  details: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
});

const sharedSchemas = {
  Error: errorSchema,
  EventDetail: eventDetailSchema,
  EventSummary: eventSummarySchema,
  Invitation: invitationSchema,
  ListedEvent: listedEventSchema,
  Notification: notificationSchema,
  Person: personSchema,
  Registration: registrationSchema,
  Session: sessionSchema,
  User: userSchema,
  Venue: venueSchema,
  VenueSummary: venueSummarySchema,
};

const names = z.registry<{id: string}>();

function nameOnce(id: string, schema?: z.ZodType): void {
  if (schema && !names.has(schema)) {
    names.add(schema, {id: id.charAt(0).toUpperCase() + id.slice(1)});
  }
}

Object.entries(sharedSchemas).forEach(([id, schema]) => nameOnce(id, schema));
for (const name of endpointNames) {
  nameOnce(`${name}Body`, endpoints[name].body);
  nameOnce(`${name}Response`, endpoints[name].response);
}

const uri = (id?: string): string => `#/components/schemas/${id}`;

export function referenceTo(schema: z.ZodType): {$ref: string} {
  return {$ref: uri(names.get(schema)?.id)};
}

export function namedSchemas(): Record<string, object> {
  // The input form leaves objects open, so that answers may gain fields.
  const {schemas} = z.toJSONSchema(names, {io: 'input', uri});
  return Object.fromEntries(
    Object.entries(schemas).map(([id, {$schema, $id, ...schema}]) => [
      id,
      schema,
    ]),
  );
}
