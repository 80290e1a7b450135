import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ApprovalStatusPill, findOpenStep } from './ApprovalStatusPill';
import { Card, Icon, Pill, PillRow, Row } from '../../../components';
import { openRoute } from '../../../navigation/navigationRef';
import { createStyles, RADII } from '../../../theme';
import { formatDay } from '../../../utils/dateFormats';
import { getLocalDay } from '../../../utils/dates';
import { joinParts } from '../../../utils/text';
import { APPROVAL_TYPE_ICONS } from '../approvalTypes';

export function ApprovalCard({ approval }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const openStep = findOpenStep(approval);
  const documentCount = approval.documents.length;
  return (
    <Card onPress={() => openRoute('Approval', { id: approval.id })}>
      <Row
        isFlush
        icon={APPROVAL_TYPE_ICONS[approval.type]}
        title={approval.title}
        subtitle={joinParts(approval.requester.name, formatDay(getLocalDay(approval.created_at)))}
        trailing={<Icon name="chevron-right" tone="neutral" />}
      />
      {openStep && approval.steps.length > 1 && (
        <View style={styles.progress}>
          {approval.steps.map((step) => (
            <View
              key={step.id}
              style={[
                styles.segment,
                step.decision === 'approved' && styles.approvedSegment,
                step === openStep && styles.openSegment,
              ]}
            />
          ))}
        </View>
      )}
      <PillRow>
        <ApprovalStatusPill approval={approval} />
        {openStep && !approval.can_decide && (
          <Pill icon="account-clock-outline" label={openStep.approver.name} />
        )}
        {documentCount > 0 && (
          <Pill icon="paperclip" label={t('approvals.documentCount', { count: documentCount })} />
        )}
      </PillRow>
    </Card>
  );
}

const useStyles = createStyles((palette) => ({
  progress: { flexDirection: 'row', gap: 4 },
  segment: { flex: 1, height: 5, borderRadius: RADII.pill, backgroundColor: palette.hairline },
  approvedSegment: { backgroundColor: palette.tones.success.foreground },
  openSegment: { backgroundColor: palette.brandAccent },
}));
