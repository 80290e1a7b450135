import { QueryObserver } from '@tanstack/react-query';

import { invalidateResources, queryClient } from '../../src/api/queryClient';

it('refetches a query that is invalidated during its first request', async () => {
  const observer = new QueryObserver(queryClient, {
    queryKey: ['week'],
    queryFn: jest.fn().mockResolvedValueOnce('running').mockResolvedValueOnce('stopped'),
    meta: { resources: ['clock'] },
  });
  const unsubscribe = observer.subscribe(() => {});

  await invalidateResources('entity-id', ['clock']);

  unsubscribe();
  expect(queryClient.getQueryData(['week'])).toBe('stopped');
});
