import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Row, RowGroup, RowValue, SectionHeader } from '../../../components';
import { createStyles } from '../../../theme';
import { formatAmount } from '../../../utils/money';
import { listTypeShares } from '../reportTexts';

/** The amounts by revenue type and by payment type, each with a bar for its share. */
export function TypeSplit({ typeTotals }) {
  const { t } = useTranslation();
  const styles = useStyles();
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
              <View style={styles.track}>
                <View style={[styles.bar, { width: `${Math.max(0, sharePct)}%` }]} />
              </View>
            </Row>
          ),
        )}
      </RowGroup>
    </Fragment>
  ));
}

const useStyles = createStyles((palette) => ({
  value: { minWidth: 96 },
  track: { height: 6, overflow: 'hidden', borderRadius: 3, backgroundColor: palette.inset },
  bar: { height: 6, borderRadius: 3, backgroundColor: palette.tones.primary.foreground },
}));
