import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar, Row, RowGroup, RowValue, SectionHeader } from '../../../components';
import { formatAmount } from '../../../utils/money';
import { listTypeShares } from '../reportTexts';

/** The amounts by revenue type and by payment type, each with a bar for its share. */
export function TypeSplit({ typeTotals }) {
  const { t } = useTranslation();
  if (typeTotals.length === 0) return null;
  return ['revenue', 'payment'].map((kind) => (
    <Fragment key={kind}>
      <SectionHeader title={t(`revenue.splits.${kind}`)} />
      <RowGroup>
        {listTypeShares(typeTotals, kind).map(
          ({ type_name: name, is_sales: isSales, amount, sharePct }) => (
            <Row
              key={`${name}:${isSales}`}
              title={name}
              subtitle={kind === 'revenue' && !isSales && t('revenue.notSales')}
              trailing={
                <View style={styles.value}>
                  <RowValue value={formatAmount(amount)} caption={`${sharePct}%`} />
                </View>
              }
            >
              <ProgressBar fraction={sharePct / 100} />
            </Row>
          ),
        )}
      </RowGroup>
    </Fragment>
  ));
}

const styles = StyleSheet.create({ value: { minWidth: 96 } });
