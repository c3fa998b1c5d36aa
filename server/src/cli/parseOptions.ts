import { parseArgs } from 'node:util';
import { z } from 'zod';
import { parseSettings } from '../config.js';

export function parseOptions<Shape extends z.ZodRawShape>(shape: Shape) {
  const options = Object.fromEntries(Object.keys(shape).map((name) => [name, { type: 'string' as const }]));
  return parseSettings(z.strictObject(shape), parseArgs({ options, strict: false }).values);
}
