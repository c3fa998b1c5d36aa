import { z } from 'zod';
import {
  setPasswordBody,
  setPasswordBodyNewPasswordMin,
  signInUserBody,
} from '../services/generated/bodySchemas';
import { createTextSchema } from './fields';

const { orgCode, identifier, password, code } = signInUserBody.shape;
const accountShape = {
  orgCode: createTextSchema(orgCode),
  identifier: createTextSchema(identifier),
  password: z.string(),
  code: z.string(),
};

/** The three modes share one form, so switching keeps what was typed. */
export const SIGN_IN_SCHEMAS = {
  password: z.object({ ...accountShape, password: password.unwrap() }),
  code: z.object({ ...accountShape, code: code.unwrap() }),
  code_request: z.object(accountShape),
};

export const choosePasswordSchema = setPasswordBody.pick({ newPassword: true });
export const changePasswordSchema = setPasswordBody.required();
export const NEW_PASSWORD_HINT = `At least ${setPasswordBodyNewPasswordMin} characters. A few words work well.`;
