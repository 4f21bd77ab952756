import {
  FLOW_CATEGORIES,
  type MonthlyTotals,
} from '@orilla/contract/monthlyTotals';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Balance from '../../components/Balance';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import Text from '../../components/Text';
import { useFlowColors } from '../../hooks/activity/useFlowColors';
import { useDateFormat } from '../../hooks/useDateFormat';
import MonthlyChart from './MonthlyChart';

const MONTHS_PER_CHART = 6;

interface MonthlyOverviewProps {
  totals: MonthlyTotals;
}

export default function MonthlyOverview({
  totals: { currency, months },
}: MonthlyOverviewProps): ReactElement | null {
  const { t } = useTranslation('activity');
  const { formatMonth } = useDateFormat();
  const flowColors = useFlowColors();
  const lastIndex = months.length - 1;
  const [selectedIndex, setSelectedIndex] = useState(lastIndex);
  const chartStart = selectedIndex - (selectedIndex % MONTHS_PER_CHART);
  const selected = months[selectedIndex];
  if (!selected) {
    return null;
  }

  return (
    <>
      <View style={styles.stepper}>
        <IconButton
          icon="chevron-left"
          variant="filled"
          label={t('monthly.previous')}
          disabled={selectedIndex === 0}
          onPress={() => setSelectedIndex(selectedIndex - 1)}
        />
        <Text
          role="heading"
          variant="heading"
          align="center"
          style={styles.month}
        >
          {formatMonth(selected.month)}
        </Text>
        <IconButton
          icon="chevron-right"
          variant="filled"
          label={t('monthly.next')}
          disabled={selectedIndex === lastIndex}
          onPress={() => setSelectedIndex(selectedIndex + 1)}
        />
      </View>
      <MonthlyChart
        months={months.slice(chartStart, chartStart + MONTHS_PER_CHART)}
        selectedMonth={selected.month}
        onSelectIndex={index => setSelectedIndex(chartStart + index)}
      />
      <ListGroup>
        {FLOW_CATEGORIES.map(category => (
          <ListRow
            key={category}
            left={<Icon name="circle" size={14} color={flowColors[category]} />}
            title={t(`monthly.categories.${category}`)}
            right={<Balance amount={selected[category]} currency={currency} />}
          />
        ))}
      </ListGroup>
      <Text variant="caption" color="muted">
        {t('monthly.note', { currency })}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1, textTransform: 'capitalize' },
});
