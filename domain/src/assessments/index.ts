import { createTest, deleteTest, saveScores, updateTest } from './tests';

export * from './marksEntry';
export * from './rows';
export * from './scores';
export * from './tests';

export const assessmentCommands = {
  'test.create': createTest,
  'test.update': updateTest,
  'test.delete': deleteTest,
  'scores.save': saveScores,
};
