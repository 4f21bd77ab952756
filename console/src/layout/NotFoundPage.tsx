import type { ReactElement } from 'react';
import Page from '../components/Page';
import { useParentLink } from './useParentLink';

export default function NotFoundPage(): ReactElement {
  return (
    <Page
      title="Nothing is at this address"
      subtitle="The link may be incomplete, or its record was erased."
      backLink={useParentLink()}
    />
  );
}
