import * as services from './services';
import { shareStatementPdf } from './statementPdf';
import { createApi } from '../../api/client';
import { useEntityListQuery, useEntityMutation, useEntityQuery } from '../../api/hooks';
import { useMembership } from '../../api/memberships';
import { WEEK_RESOURCES } from '../time/hooks';

export function useMonthQuery(employeeId, month) {
  return useEntityQuery({
    key: ['employee-month', employeeId, month],
    resources: WEEK_RESOURCES,
    fetchData: (api) => services.fetchMonth(api, employeeId, month),
  });
}

export function useShareStatement() {
  const { entity } = useMembership();
  return async function shareStatement(employeeId, month) {
    const statement = await services.fetchStatement(createApi(entity.id), employeeId, month);
    await shareStatementPdf(entity.name, statement);
  };
}

export function useAdjustmentsQuery(employeeId) {
  return useEntityListQuery({
    key: ['balance-adjustments', employeeId],
    resources: ['time'],
    fetchPage: (api, cursor) => services.fetchAdjustments(api, employeeId, cursor),
  });
}

export function useCreateAdjustment() {
  return useEntityMutation(services.createAdjustment, ['time']);
}

export function useUpdateAdjustment() {
  return useEntityMutation(services.updateAdjustment, ['time']);
}

export function useDeleteAdjustment() {
  return useEntityMutation(services.deleteAdjustment, ['time']);
}
