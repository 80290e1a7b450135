import { fetchHome } from './services';
import { useEntityQuery } from '../../api/hooks';
import { ALL_RESOURCES } from '../../api/queryClient';

export function useHomeQuery() {
  return useEntityQuery({ key: ['home'], resources: ALL_RESOURCES, fetchData: fetchHome });
}
