import { deriveId, instantOf, type CommandType, type PayloadOf } from '@takhti/domain';
import { TODAY, type Ids } from './story';

/** The least that a caller must be. A `teacher` is an owner, or a tutor of the batch that the request is about. */
export type Allowed = 'anyone' | 'user' | 'member' | 'teacher' | 'owner';

export interface Call {
  query?: Record<string, string>;
  /** Bytes go as they are, and anything else as JSON. */
  body?: unknown;
  headers?: Record<string, string>;
}

export interface AccessRow {
  /** A route as `GET /sync`, or a command's type. Several rows may share one. */
  name: string;
  route: string;
  allowed: Allowed;
  /** A request that succeeds for those who are allowed. */
  call(ids: Ids, since: string): Call;
  payload?(ids: Ids): unknown;
  /** It passes over what the caller may not touch, and does not refuse. */
  quiet?: boolean;
  /** It is a command that has nothing to change in the story. */
  idle?: boolean;
  /** It is refused with this code even to those who may ask. */
  refusedAs?: string;
}

type Traits = Pick<AccessRow, 'quiet' | 'idle' | 'refusedAs'>;

export const route = (
  name: string,
  allowed: Allowed,
  call: AccessRow['call'] = () => ({}),
  traits?: Traits,
): AccessRow => ({
  name,
  route: name,
  allowed,
  call,
  ...traits,
});

let commandsMade = 0;

export const envelope = (type: string, payload: unknown) => ({
  id: deriveId('access', commandsMade++),
  type,
  at: instantOf(TODAY, '17:00'),
  payload,
});

export const command = <Type extends CommandType>(
  type: Type,
  allowed: 'teacher' | 'owner',
  payload: (ids: Ids) => PayloadOf<Type>,
  traits?: Traits,
): AccessRow => ({
  name: type,
  route: 'POST /sync',
  allowed,
  payload,
  call: (ids, since) => ({ body: { since, commands: [envelope(type, payload(ids))] } }),
  ...traits,
});
