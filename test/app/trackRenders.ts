import { screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

function listViewProps(root: ReactTestInstance) {
  return root
    .findAll(node => typeof node.type === 'string')
    .map(view => view.props);
}

/** Returns a function that counts the native views under `root` that have rendered since this call. */
export function trackRenders() {
  // Each render gives a view a new props object.
  const initialProps = new Set(listViewProps(screen.root));
  return (root: ReactTestInstance) =>
    listViewProps(root).filter(props => !initialProps.has(props)).length;
}
