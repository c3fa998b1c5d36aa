import { z } from '@hono/zod-openapi';
import { notificationSubjectType } from '../../db/schema/notifications.js';
import { createPageQueryShape, createPageSchema } from '../../http/pagination.js';
import { InstantSchema } from '../../http/schemas.js';

export const NotificationQuerySchema = z.object(createPageQueryShape(z.tuple([z.int()])));
export type NotificationQuery = z.infer<typeof NotificationQuerySchema>;

const NotificationSchema = z
  .object({
    id: z.int().openapi({ description: 'Increases with creation order.' }),
    title: z.string(),
    body: z.string(),
    subjectType: z.enum(notificationSubjectType.enumValues).openapi('NotificationSubjectType'),
    subjectId: z.uuid().nullable(),
    subjectDate: z.iso.date().nullable(),
    createdAt: InstantSchema,
    readAt: InstantSchema.nullable(),
  })
  .openapi('Notification');
export const NotificationPageSchema = createPageSchema('NotificationPage', NotificationSchema);

export const NotificationReadInputSchema = z
  .object({ id: z.int(), includesEarlier: z.boolean() })
  .openapi('NotificationReadInput');
export type NotificationReadInput = z.infer<typeof NotificationReadInputSchema>;
