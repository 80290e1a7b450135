import { getColumnWidth, getScrollDirection, getStatusAt } from '../../src/pages/tasks/boardLayout';
import { buildColumns, combineColumnQueries } from '../../src/pages/tasks/columns';

const BOARD_WIDTH = 390;

function buildQueries(overrides) {
  const buildEmptyQuery = () => ({ data: [] });
  return {
    open: buildEmptyQuery(),
    in_progress: buildEmptyQuery(),
    waiting: buildEmptyQuery(),
    done: buildEmptyQuery(),
    ...overrides,
  };
}

it('shows a moving task in its new column only', () => {
  const queries = buildQueries({ open: { data: [{ id: 'a', status: 'open' }] } });

  const columns = buildColumns(queries, [{ id: 'a', status: 'waiting' }]);

  expect(columns.map((column) => column.tasks.length)).toEqual([0, 0, 1, 0]);
});

it('ends the list at the first status that has another page', () => {
  const queries = buildQueries({ in_progress: { data: [], hasNextPage: true } });

  const query = combineColumnQueries(buildColumns(queries, []));

  expect(query).toMatchObject({
    hasNextPage: true,
    data: [{ status: 'open' }, { status: 'in_progress' }],
  });
});

it('reports the error of a status that failed to load', () => {
  const error = { code: 'timeout' };

  const query = combineColumnQueries(buildColumns(buildQueries({ waiting: { error } }), []));

  expect([query.data, query.error]).toEqual([undefined, error]);
});

it.each([
  [320, 256],
  [390, 280],
  [820, 188],
])('maps the board width %i to the column width %i', (boardWidth, expectedWidth) => {
  expect(getColumnWidth(boardWidth)).toBe(expectedWidth);
});

it.each([
  [-20, 'open'],
  [300, 'open'],
  [304, 'in_progress'],
  [700, 'waiting'],
  [5000, 'done'],
])('maps the drop position %i to the status %s', (contentX, expectedStatus) => {
  expect(getStatusAt(contentX, BOARD_WIDTH)).toBe(expectedStatus);
});

it.each([
  [10, -1],
  [200, 0],
  [380, 1],
])('maps the pointer position %i to the scroll direction %i', (viewportX, expectedDirection) => {
  expect(getScrollDirection(viewportX, BOARD_WIDTH)).toBe(expectedDirection);
});
