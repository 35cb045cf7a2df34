import {
  contracts,
  type CallableInput,
  type CallableName,
  type CallableOutput,
} from '@waystamp/domain/contracts';
import type { Dependencies } from './dependencies';
import { parseInput, type Schema } from './parseInput';
import type { RequestAuth } from './signIn/session';

interface CallRequest {
  data: unknown;
  auth?: RequestAuth | undefined;
  callerAddress: string;
}

export type Callable<Name extends CallableName> = (
  dependencies: Dependencies,
  request: CallRequest,
) => Promise<CallableOutput<Name>>;

interface Call<Name extends CallableName, Caller> {
  input: CallableInput<Name>;
  caller: Caller;
  callerAddress: string;
}

/** `handleCall` runs only after `authorizeCaller` has passed and the input fits the contract. */
export function defineCallable<Name extends CallableName, Caller>(
  name: Name,
  authorizeCaller: (dependencies: Dependencies, auth: RequestAuth | undefined) => Promise<Caller>,
  handleCall: (
    dependencies: Dependencies,
    call: Call<Name, Caller>,
  ) => Promise<CallableOutput<Name>>,
): Callable<Name> {
  return async (dependencies, { data, auth, callerAddress }) => {
    const caller = await authorizeCaller(dependencies, auth);
    const input = parseInput(contracts[name] as Schema<CallableInput<Name>>, data);
    return handleCall(dependencies, { input, caller, callerAddress });
  };
}
