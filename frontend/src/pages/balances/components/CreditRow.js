import { Row, RowValue } from '../../../components';
import { formatDayCount } from '../../absences/days';
import { formatCreditAmount, formatCreditKind, getCreditIcon } from '../../time/creditTexts';

export function CreditRow({ credit, ...rowProps }) {
  return (
    <Row
      icon={getCreditIcon(credit.kind)}
      title={formatCreditKind(credit.kind)}
      subtitle={credit.minutes > 0 && formatDayCount(credit.days)}
      trailing={<RowValue value={formatCreditAmount(credit)} />}
      {...rowProps}
    />
  );
}
