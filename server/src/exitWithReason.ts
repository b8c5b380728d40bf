/** Ends a command that could not start, in words for the operator and with no stack. */
export function exitWithReason(error: NodeJS.ErrnoException): never {
  // A host whose every address refuses gives an error with a code and no message.
  const reason = error.cause instanceof Error ? error.cause.message : error.message || error.code;
  console.error(`Takhti could not start.\n${reason}`);
  process.exit(1);
}
