import { getItemKey } from '@orilla/contract/planRules';
import type { PlanCurrency, PlanItem } from '@orilla/contract/plans';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../components/IconButton';
import ListGroup from '../../components/ListGroup';
import Text from '../../components/Text';
import { spacing } from '../../theme';
import PlanItemRow from './PlanItemRow';

interface DraftItemListProps {
  currency: PlanCurrency;
  items: PlanItem[];
  onRemove(item: PlanItem): void;
}

export default function DraftItemList({
  currency,
  items,
  onRemove,
}: DraftItemListProps): ReactElement {
  const { t } = useTranslation('plans');
  const { navigate } = useNavigation();

  if (items.length === 0) {
    return <Text color="muted">{t('edit.noItems')}</Text>;
  }
  return (
    <ListGroup>
      {items.map(item => (
        <View key={getItemKey(item)} style={styles.row}>
          <View style={styles.item}>
            <PlanItemRow
              currency={currency}
              line={{ item }}
              onPress={
                item.amount === null
                  ? undefined
                  : () => navigate('PlanAmount', { currency, item })
              }
            />
          </View>
          <IconButton
            icon="close"
            label={t('edit.removeItem', { name: item.name })}
            onPress={() => onRemove(item)}
          />
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  item: { flex: 1 },
});
