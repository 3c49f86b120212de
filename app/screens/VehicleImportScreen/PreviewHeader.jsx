import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.jsx';
import Button from '../../components/Button.jsx';
import Card from '../../components/Card.jsx';
import Column from '../../components/Column.jsx';
import VehicleLimitBanner from '../../components/vehicles/VehicleLimitBanner.jsx';
import ListRow from '../../components/ListRow.jsx';
import MetricRow from '../../components/MetricRow.jsx';
import SegmentedControl from '../../components/SegmentedControl.jsx';
import { spacing, tones } from '../../constants/theme.js';
import { useFormat } from '../../hooks/useFormat.js';
import ColumnAssignment from './ColumnAssignment.jsx';

const DATE_ORDERS = ['day_first', 'month_first'];

/** The totals of an import, and the questions that the file leaves open. */
const PreviewHeader = ({ source, plan, onChangeSource }) => {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { counts } = plan;
  const problemCount = counts.invalid + counts.over_limit;
  const metrics = [
    { label: t('vehicleImport.action.create'), value: formatNumber(counts.create) },
    { label: t('vehicleImport.action.update'), value: formatNumber(counts.update) },
    {
      label: t('vehicleImport.problems'),
      value: formatNumber(problemCount),
      color: problemCount > 0 ? tones.danger.text : undefined,
    },
  ];

  return (
    <Column>
      <Card style={styles.summary}>
        <ListRow
          icon="document-text-outline"
          title={source.name}
          subtitle={t('vehicleImport.rowCount', { count: plan.rows.length })}
          accessory={
            <Button
              variant="link"
              title={t('vehicleImport.changeSource')}
              onPress={onChangeSource}
              style={styles.change}
            />
          }
        />
        <MetricRow metrics={metrics} />
      </Card>
      {counts.over_limit > 0 && (
        <VehicleLimitBanner message={t('vehicleImport.overLimit', { count: counts.over_limit })} />
      )}
      <ColumnAssignment
        table={source.table}
        columns={plan.columns}
        errors={plan.columnErrors}
        onAssign={plan.assignColumn}
      />
      {(plan.hasAmbiguousDates || plan.dateOrder !== null) && (
        <Card style={styles.question}>
          <AppText weight="medium">{t('vehicleImport.dateQuestion')}</AppText>
          <SegmentedControl
            label={t('vehicleImport.dateQuestion')}
            options={DATE_ORDERS.map((value) => ({ value, title: t(`vehicleImport.dateOrder.${value}`) }))}
            value={plan.dateOrder}
            onChange={plan.setDateOrder}
          />
        </Card>
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  summary: { paddingTop: spacing.xs },
  change: { paddingHorizontal: 0 },
  question: { gap: spacing.sm },
});

export default PreviewHeader;
