import type { ReactElement } from 'react';
import ListSkeleton from '../../components/ListSkeleton';
import Skeleton from '../../components/Skeleton';
import MoneyActions from '../../components/wallets/MoneyActions';

export default function HomeSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={118} />
      <MoneyActions disabled />
      <ListSkeleton />
    </>
  );
}
