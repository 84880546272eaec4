/**
 * Combines the calls made in one tick into one call of `runBatch`. Each caller receives the result
 * at the index of its input, and all callers share a rejection.
 */
export function batchCalls<Input, Output>(
  runBatch: (inputs: Input[]) => Promise<Output[] | void>,
): (input: Input) => Promise<Output | undefined> {
  const pendingInputs: Input[] = [];
  let pendingOutputs: Promise<Output[] | void>;

  return async (input) => {
    const index = pendingInputs.push(input) - 1;
    if (index === 0)
      pendingOutputs = Promise.resolve().then(() => runBatch(pendingInputs.splice(0)));
    return (await pendingOutputs)?.[index];
  };
}
