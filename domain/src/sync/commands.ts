import type { z } from 'zod';
import { assessmentCommands } from '../assessments';
import { classCommands } from '../classes';
import type { Id, Instant } from '../core';
import { feeCommands } from '../fees';
import { instituteCommands } from '../institute';
import { messageCommands } from '../messages';
import { peopleCommands } from '../people';

/** Outboxes store these names and payloads, so a released one must keep parsing. */
export const COMMANDS = {
  ...instituteCommands,
  ...classCommands,
  ...peopleCommands,
  ...assessmentCommands,
  ...feeCommands,
  ...messageCommands,
};

export type CommandType = keyof typeof COMMANDS;
export type PayloadOf<Type extends CommandType> = z.input<(typeof COMMANDS)[Type]['payload']>;

export type Command<Type extends CommandType = CommandType> = {
  [Each in Type]: { id: Id; type: Each; at: Instant; payload: PayloadOf<Each> };
}[Type];

export const isCommandType = (type: string): type is CommandType => Object.hasOwn(COMMANDS, type);
