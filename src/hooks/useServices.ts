import { ServicesContext, useRequiredContext } from '../context/appContexts';
import type { Services } from '../types/services';

/** The platform's services. */
export function useServices(): Services {
  return useRequiredContext(ServicesContext);
}
