import type { Transaction } from '@orilla/contract/transactions';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { StyleSheet, type ListRenderItemInfo } from 'react-native';
import { useDateFormat } from '../../hooks/useDateFormat';
import { spacing } from '../../theme';
import PagedList, { type PagedListProps } from '../PagedList';
import Text from '../Text';
import TransactionRow from './TransactionRow';

type TransactionListProps = Omit<PagedListProps<Transaction>, 'renderItem'>;

/** A paged list of transactions, grouped by day. */
export default function TransactionList(
  props: TransactionListProps,
): ReactElement {
  const { formatDay } = useDateFormat();

  function renderTransaction({
    item,
    index,
  }: ListRenderItemInfo<Transaction>): ReactElement {
    const previous = props.query.data?.[index - 1];
    const isFirstOfDay =
      !previous || !isSameDay(previous.createdAt, item.createdAt);
    return (
      <>
        {isFirstOfDay && (
          <Text role="heading" variant="label" color="muted" style={styles.day}>
            {formatDay(item.createdAt)}
          </Text>
        )}
        <TransactionRow transaction={item} showDay={false} />
      </>
    );
  }

  return <PagedList {...props} renderItem={renderTransaction} />;
}

const styles = StyleSheet.create({
  day: { paddingTop: spacing.md, paddingBottom: spacing.xs },
});
