import type { ReactElement } from 'react';
import { isNotFound } from '../api/isNotFound';
import NotFoundPage from '../layout/NotFoundPage';
import { useParentLink } from '../layout/useParentLink';
import Page from './Page';
import QueryView, { type QueryViewProps } from './QueryView';

/** A `QueryView` whose children render a whole `Page`. It supplies the header until they can. */
export default function RecordQueryView<Data>(
  props: QueryViewProps<Data>,
): ReactElement {
  const { data, error } = props.query;
  const backLink = useParentLink();

  if (data !== undefined) {
    return <QueryView {...props} />;
  }
  if (isNotFound(error)) {
    return <NotFoundPage />;
  }
  return (
    <Page
      title={error ? 'This page didn’t load' : 'Loading…'}
      backLink={backLink}
    >
      <QueryView {...props} />
    </Page>
  );
}
