/** Each is well above what a real institute brings. Anything past one is refused. */
export const LIMITS = {
  nameLength: 80,
  lineLength: 200,
  bodyLength: 2000,
  /** One hand-over can bundle several messages to a family. */
  sentTextLength: 20_000,
  amount: '10000000.00',
  payment: '100000.00',
  studentsPerCommand: 2000,
  batchesPerCommand: 500,
  batchesPerStudent: 30,
  messagesPerCommand: 2000,
  monthsAhead: 12,
  monthsBack: 36,
  instalments: 24,
  holidayDays: 366,
  rangeDays: 1830,
  commandsPerPush: 100,
  pushBytes: 1_000_000,
  nesting: 12,
} as const;
