import { useTranslation } from 'react-i18next';

import { usePermission } from '../../api/memberships';
import { EmptyState, FilterPills, ListScreen, OnlineButton } from '../../components';
import { ApprovalCard } from './components/ApprovalCard';
import { useApprovalsQuery } from './hooks';
import { ModuleHeader } from '../../navigation/ModuleHeader';

const QUERIES_BY_FILTER = {
  all: {},
  to_decide: { to_decide: true },
  pending: { status: 'pending' },
  approved: { status: 'approved' },
  rejected: { status: 'rejected' },
};
const SECTION_KEYS = ['yourTurn', 'waitingForOthers', 'completed'];

function getSectionKey(approval) {
  if (approval.status !== 'pending') return 'completed';
  return approval.can_decide ? 'yourTurn' : 'waitingForOthers';
}

export function ApprovalsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const filter = route.params?.filter ?? 'all';
  const approvalsQuery = useApprovalsQuery(QUERIES_BY_FILTER[filter]);
  const canCreate = usePermission('raise_approvals');
  const createButton = canCreate && (
    <OnlineButton
      icon="plus"
      label={t('approvals.create')}
      onPress={() => navigation.navigate('ApprovalForm')}
    />
  );

  function buildSections(approvals) {
    return SECTION_KEYS.map((key) => ({
      key,
      header: { title: t(`approvals.${key}`) },
      items: approvals.filter((approval) => getSectionKey(approval) === key),
      hasCards: true,
      renderItem: (approval) => <ApprovalCard approval={approval} />,
    }));
  }

  return (
    <ListScreen
      header={<ModuleHeader title={t('menu.Approvals')} />}
      query={approvalsQuery}
      buildSections={buildSections}
      listHeader={
        <FilterPills
          options={Object.keys(QUERIES_BY_FILTER).map((value) => ({
            value,
            label: t(`approvals.filters.${value}`),
          }))}
          value={filter}
          onChange={(newFilter) => navigation.setParams({ filter: newFilter })}
        />
      }
      emptyState={
        <EmptyState
          icon="file-sign"
          title={t(`approvals.empty.${filter}`)}
          message={canCreate ? t('approvals.emptyForRequester') : t('approvals.emptyForApprover')}
        >
          {createButton}
        </EmptyState>
      }
      floatingAction={approvalsQuery.data?.length > 0 && createButton}
    />
  );
}
