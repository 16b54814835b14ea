import type {Notification} from '@turnout/contract';
import {sql} from 'kysely';
import {isoText, personJson} from '../db/json';

export const notificationJson = sql<Notification>`notifications.notice || jsonb_build_object(
  'id', notifications.id, 'targetId', notifications.target_id, 'read', notifications.read,
  'createdAt', ${isoText('notifications.created_at')},
  'actor', ${personJson(sql`notifications.actor_id`)})`;
