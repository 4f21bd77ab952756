import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Card from './Card';
import Divider from './Divider';

interface ListGroupProps {
  children: ReactNode;
}

export default function ListGroup({ children }: ListGroupProps): ReactElement {
  return (
    <Card variant="outlined" style={styles.group}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { padding: 0, overflow: 'hidden' },
});
