import {createContext, useContext, type Context} from 'react';

import type {Runtime} from 'operations/runtime';
import type {Services} from 'services';

export const ServicesContext = createContext<Services | null>(null);
export const RuntimeContext = createContext<Runtime | null>(null);

export function useRequiredContext<Value>(
  context: Context<Value | null>,
  contextName: string,
): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`${contextName} has no provider`);
  }
  return value;
}

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useRuntime(): Runtime {
  return useRequiredContext(RuntimeContext, 'RuntimeContext');
}
