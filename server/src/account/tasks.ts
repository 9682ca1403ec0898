import { ISSUE_RESET_CODE_TASK, issueResetCode } from '../auth/request-reset.js';
import type { Context } from '../context.js';
import type { TaskHandlers } from '../queue/tasks.js';

export function createAccountTasks({ db }: Context): TaskHandlers {
  return {
    [ISSUE_RESET_CODE_TASK]: userId => issueResetCode(db, userId),
  };
}
