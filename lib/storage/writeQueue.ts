import type { Stores } from './stores';

type Rollback = () => Promise<void>;

/** The stores, as a task of the write queue receives them. */
export interface Writer extends Stores {
  /** Registers the inverse of a completed write. If the task fails, these run in reverse order. */
  addRollback(rollback: Rollback): void;
}

export interface WriteQueue {
  /** Runs `task` after all earlier tasks have settled. A task must not wait for a later one. */
  enqueueTask<Result>(task: (writer: Writer) => Promise<Result>): Promise<Result>;
  /** Drops unfinished rollbacks, which would overwrite the changes of another window. */
  discardRollbacks(): Promise<void>;
}

export function createWriteQueue(stores: Stores): WriteQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  let pendingRollbacks: Rollback[] = [];

  async function runPendingRollbacks(): Promise<void> {
    for (const rollback of [...pendingRollbacks]) {
      await rollback();
      pendingRollbacks.shift();
    }
  }

  async function runTask<Result>(task: (writer: Writer) => Promise<Result>): Promise<Result> {
    // No task may build on the partial writes of an earlier one.
    await runPendingRollbacks();
    const rollbacks: Rollback[] = [];
    try {
      return await task({ ...stores, addRollback: (rollback) => rollbacks.unshift(rollback) });
    } catch (error) {
      pendingRollbacks = rollbacks;
      // A rollback that fails stays pending, and the next task reports its error.
      await Promise.allSettled([runPendingRollbacks()]);
      throw error;
    }
  }

  function appendOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastTask.then(operation, operation);
    lastTask = result;
    return result;
  }

  return {
    enqueueTask: (task) => appendOperation(() => runTask(task)),
    discardRollbacks: () =>
      appendOperation(async () => {
        pendingRollbacks = [];
      }),
  };
}
