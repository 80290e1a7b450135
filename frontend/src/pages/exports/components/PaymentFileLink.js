import { ExportKindRow } from './ExportKindRow';
import { RowGroup } from '../../../components';
import { openRoute } from '../../../navigation/navigationRef';

export function PaymentFileLink() {
  return (
    <RowGroup>
      <ExportKindRow kind="payments" onPress={() => openRoute('PaymentFile')} />
    </RowGroup>
  );
}
