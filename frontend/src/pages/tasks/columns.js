import { STATUSES } from './statuses';

/**
 * @typedef {object} Column
 * @property {string} status
 * @property {object} query The paginated query of the status.
 * @property {object[]} tasks Its loaded tasks, after the pending moves.
 */

/**
 * Shows each of `movingTasks` in its new status before the server has confirmed it.
 * @returns {Column[]}
 */
export function buildColumns(queriesByStatus, movingTasks) {
  const movingIds = movingTasks.map((task) => task.id);
  return STATUSES.map((status) => {
    const query = queriesByStatus[status];
    const tasks = [
      ...movingTasks.filter((task) => task.status === status),
      ...(query.data ?? []).filter((task) => !movingIds.includes(task.id)),
    ];
    return { status, query, tasks };
  });
}

/**
 * Combines `columns` into one query that pages through them in order. Its data is the columns up to
 * the first one with another page, and is undefined until all have loaded.
 */
export function combineColumnQueries(columns) {
  const queries = columns.map((column) => column.query);
  const refetch = () => Promise.all(queries.map((query) => query.refetch()));
  const unloadedQuery = queries.find((query) => query.data === undefined);
  if (unloadedQuery) return { ...unloadedQuery, refetch };
  const lastQuery = queries.find((query) => query.hasNextPage) ?? queries.at(-1);
  return { ...lastQuery, refetch, data: columns.slice(0, queries.indexOf(lastQuery) + 1) };
}

export function formatTaskCount({ query, tasks }) {
  return query.hasNextPage ? `${tasks.length}+` : String(tasks.length);
}
