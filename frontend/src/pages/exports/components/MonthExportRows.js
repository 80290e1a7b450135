import { useState } from 'react';

import { AccountingSheet } from './AccountingSheet';
import { ExportKindRow } from './ExportKindRow';
import { ExportRow } from './ExportRow';
import { RowGroup } from '../../../components';
import { useExport } from '../useExport';

function AccountingRow({ month }) {
  const [isChoosingPeriod, setIsChoosingPeriod] = useState(false);
  const { startExport, isStarting, exportSheet } = useExport(() => setIsChoosingPeriod(false));
  return (
    <>
      <ExportKindRow kind="accounting" onPress={() => setIsChoosingPeriod(true)} />
      {isChoosingPeriod && (
        <AccountingSheet
          month={month}
          isSubmitting={isStarting}
          onSubmit={(values) => startExport('accounting', values)}
          onDismiss={() => setIsChoosingPeriod(false)}
        />
      )}
      {exportSheet}
    </>
  );
}

export function MonthExportRows({ month }) {
  return (
    <RowGroup>
      <AccountingRow month={month} />
      <ExportRow kind="payroll" values={{ month }} />
    </RowGroup>
  );
}
