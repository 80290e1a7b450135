import * as services from './services';
import { useEntityMutation } from '../../api/hooks';

export function useCreateTask() {
  return useEntityMutation(services.createTask, ['tasks']);
}
