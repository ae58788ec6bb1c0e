import { createContext, useContext } from 'react';

import { requireDefined } from '../core/requireDefined';
import type { Services } from './Services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return requireDefined(useContext(ServicesContext), 'ServicesContext value');
}
