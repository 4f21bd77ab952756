import type { BillerMatch } from '@orilla/contract/billers';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Badge from '../../components/Badge';
import ListRow from '../../components/ListRow';
import { spacing } from '../../theme';
import { CATEGORY_ICONS } from './categoryIcons';

interface BillerRowProps {
  biller: BillerMatch;
}

function BillerRow({ biller }: BillerRowProps): ReactElement {
  const { t } = useTranslation('bills');
  const { navigate } = useNavigation();

  return (
    <View style={styles.row}>
      <ListRow
        icon={CATEGORY_ICONS[biller.category]}
        title={biller.name}
        subtitle={biller.region ?? t(`categories.${biller.category}`)}
        right={biller.isRecent && <Badge label={t('search.recent')} />}
        onPress={() => navigate('BillReference', { biller })}
      />
    </View>
  );
}

export default memo(BillerRow);

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.md },
});
