import { createContext, use } from 'react';
import type { ControllerClient } from '../controller-client';

export const ControllerContext = createContext<ControllerClient | null>(null);

export function useController(): ControllerClient {
  return use(ControllerContext)!;
}
