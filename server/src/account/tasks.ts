import { ISSUE_RESET_CODE_TASK, issueResetCode } from '../auth/request-reset.js';
import type { Context } from '../context.js';
import type { TaskHandlers } from '../queue/tasks.js';
import { DELETE_ACCOUNT_TASK, deleteAccount } from './delete-account.js';

export function createAccountTasks({ db }: Context): TaskHandlers {
  return {
    [ISSUE_RESET_CODE_TASK]: userId => issueResetCode(db, userId),
    [DELETE_ACCOUNT_TASK]: async userId => {
      await deleteAccount(db, userId);
    },
  };
}
