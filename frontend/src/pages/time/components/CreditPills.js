import { Pill } from '../../../components';
import { formatCredit, getCreditIcon } from '../creditTexts';

/** A pill for each kind of credit, for use inside a `PillRow`. */
export function CreditPills({ credits }) {
  return credits.map((credit) => (
    <Pill
      key={credit.kind}
      tone="primary"
      icon={getCreditIcon(credit.kind)}
      label={formatCredit(credit)}
    />
  ));
}
