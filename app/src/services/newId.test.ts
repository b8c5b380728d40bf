import { z } from 'zod';
import { newId } from './newId';

test('makes distinct version 4 UUIDs without randomUUID', () => {
  const ids = Array.from({ length: 200 }, newId);
  expect(new Set(z.array(z.uuidv4()).parse(ids)).size).toBe(200);
});
