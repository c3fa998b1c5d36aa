import { z } from 'zod';
import {
  createCheckpointBody,
  createSiteBody,
  createTeamBody,
  createUserBody,
} from '../services/generated/bodySchemas';
import { parseOptionalNumber, parseOptionalText, parseText } from './fields';

export const siteFormSchema = z.object({
  name: parseText(createSiteBody.shape.name),
  lat: parseOptionalNumber(createSiteBody.shape.lat),
  lng: parseOptionalNumber(createSiteBody.shape.lng),
});

export const checkpointFormSchema = z.object({
  label: parseText(createCheckpointBody.shape.label),
  siteId: createCheckpointBody.shape.siteId,
});

export const tagUidSchema = createCheckpointBody.shape.tagUid;

export const teamFormSchema = z.object({
  name: parseText(createTeamBody.shape.name),
  managers: z.array(z.object({ id: z.string(), displayName: z.string() })),
});

export const accountFormSchema = createUserBody
  .extend({
    displayName: parseText(createUserBody.shape.displayName),
    username: parseOptionalText(createUserBody.shape.username),
    email: parseOptionalText(createUserBody.shape.email),
  })
  .refine(({ username, email }) => username !== null || email !== null, {
    path: ['username'],
    message: 'Enter a username, an e-mail address or both',
  });
