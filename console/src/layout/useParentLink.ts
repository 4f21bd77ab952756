import { useResourceDefinition } from 'react-admin';
import type { BackLink } from '../components/Page';

/** Links to the list of the current resource, or else to the front page. */
export function useParentLink(): BackLink {
  const { name, options } = useResourceDefinition();
  return options?.label
    ? { to: `/${name}`, label: options.label }
    : { to: '/', label: 'Overview' };
}
