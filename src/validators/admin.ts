import { z } from 'zod';
import {
  createCheckpointBody,
  createSiteBody,
  createTeamBody,
  createUserBody,
} from '../services/generated/bodySchemas';
import { createOptionalNumberSchema, createOptionalTextSchema, createTextSchema } from './fields';

export const siteFormSchema = z.object({
  name: createTextSchema(createSiteBody.shape.name),
  lat: createOptionalNumberSchema(createSiteBody.shape.lat),
  lng: createOptionalNumberSchema(createSiteBody.shape.lng),
});

export const checkpointFormSchema = z.object({
  label: createTextSchema(createCheckpointBody.shape.label),
  siteId: createCheckpointBody.shape.siteId,
});

export const tagUidSchema = createCheckpointBody.shape.tagUid;

export const teamFormSchema = z.object({
  name: createTextSchema(createTeamBody.shape.name),
  managers: z.array(z.object({ id: z.string(), displayName: z.string() })),
});

export const accountFormSchema = createUserBody
  .extend({
    displayName: createTextSchema(createUserBody.shape.displayName),
    username: createOptionalTextSchema(createUserBody.shape.username),
    email: createOptionalTextSchema(createUserBody.shape.email),
  })
  .refine(({ username, email }) => username !== null || email !== null, {
    path: ['username'],
    message: 'Enter a username, an e-mail address or both',
  });
