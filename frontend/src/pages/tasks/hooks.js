import * as services from './services';
import { useEntityListQuery, useEntityMutation, useEntityQuery } from '../../api/hooks';

function useTasksQuery(params) {
  return useEntityListQuery({
    key: ['tasks', params],
    resources: ['tasks'],
    isPersisted: !params.search,
    fetchPage: (api, cursor) => services.fetchTasks(api, { ...params, cursor }),
  });
}

/** Returns one paginated query per status. */
export function useTaskQueries(filters) {
  return {
    open: useTasksQuery({ ...filters, status: 'open' }),
    in_progress: useTasksQuery({ ...filters, status: 'in_progress' }),
    waiting: useTasksQuery({ ...filters, status: 'waiting' }),
    done: useTasksQuery({ ...filters, status: 'done' }),
  };
}

export function useTaskQuery(id) {
  return useEntityQuery({
    key: ['task', id],
    resources: ['tasks', 'documents'],
    fetchData: (api) => services.fetchTask(api, id),
  });
}

export function useCreateTask() {
  return useEntityMutation(services.createTask, ['tasks']);
}

export function useUpdateTask() {
  return useEntityMutation(services.updateTask, ['tasks']);
}

/** Calls `onDeleted` before the refetch, so that the task's screen never shows "Not found". */
export function useDeleteTask(onDeleted) {
  return useEntityMutation((api, id) => services.deleteTask(api, id).then(onDeleted), ['tasks']);
}
