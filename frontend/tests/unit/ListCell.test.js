import { render, screen } from '@testing-library/react-native';

import { ListCell } from '../../src/components/layout/ListCell';

it('passes a late layout event to the handler of the current index', () => {
  const reportIndex = jest.fn();
  const buildCell = (index) => <ListCell testID="cell" onLayout={() => reportIndex(index)} />;
  render(buildCell(5));
  const { onLayout: outdatedHandler } = screen.getByTestId('cell').props;

  screen.rerender(buildCell(3));
  outdatedHandler();

  expect(reportIndex.mock.calls).toEqual([[3]]);
});
