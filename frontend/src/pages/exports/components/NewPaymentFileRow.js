import { ExportKindRow } from './ExportKindRow';
import { openRoute } from '../../../navigation/navigationRef';

export function NewPaymentFileRow() {
  return <ExportKindRow kind="payments" onPress={() => openRoute('PaymentFile')} />;
}
