import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, ButtonRow, CommentSheet, OnlineButton } from '../../../components';
import { useApproveWeeks, useReopenWeek, useReturnWeek } from '../hooks';

export function hasWeekDecisions(week) {
  return Boolean(week.can_approve || week.can_return || week.can_reopen);
}

/** `decision` is `return` or `reopen`. */
function CommentedDecisionButton({ decision, week, sendDecision }) {
  const { t } = useTranslation();
  // Holds the week, not a flag: the list may recycle this button for another week.
  const [openWeek, setOpenWeek] = useState(null);
  return (
    <>
      <OnlineButton
        variant="neutral"
        label={t(`timesheets.${decision}.action`)}
        onPress={() => setOpenWeek(week)}
      />
      {openWeek && (
        <CommentSheet
          title={t(`timesheets.${decision}.title`)}
          message={t(`timesheets.${decision}.message`, { name: openWeek.employee.name })}
          submitLabel={t(`timesheets.${decision}.title`)}
          successMessage={t(`timesheets.${decision}.success`)}
          onSubmit={(comment) => sendDecision(openWeek.id, comment)}
          onDismiss={() => setOpenWeek(null)}
        />
      )}
    </>
  );
}

export function WeekDecisions({ week, approveVariant }) {
  const { t } = useTranslation();
  const approveWeeks = useApproveWeeks();
  const returnWeek = useReturnWeek();
  const reopenWeek = useReopenWeek();
  return (
    <ButtonRow>
      {week.can_reopen && (
        <CommentedDecisionButton decision="reopen" week={week} sendDecision={reopenWeek} />
      )}
      {week.can_return && (
        <CommentedDecisionButton decision="return" week={week} sendDecision={returnWeek} />
      )}
      {week.can_approve && (
        <ActionButton
          variant={approveVariant}
          label={t('timesheets.approve')}
          successMessage={t('timesheets.approved', { count: 1 })}
          onPress={() => approveWeeks([week])}
        />
      )}
    </ButtonRow>
  );
}
