import { ApiError } from '@orilla/contract/errors';
import type { ReactElement } from 'react';
import NotFoundPage from '../layout/NotFoundPage';
import { useParentLink } from '../layout/useParentLink';
import Page from './Page';
import QueryView, { type QueryViewProps } from './QueryView';

function isUnknownId(error: Error | null): boolean {
  return (
    error instanceof ApiError &&
    (error.code === 'not_found' || error.code === 'invalid_request')
  );
}

/** A `QueryView` whose children render a whole `Page`. It supplies the header until they can. */
export default function RecordQueryView<Data>(
  props: QueryViewProps<Data>,
): ReactElement {
  const { data, error } = props.query;
  const backLink = useParentLink();

  if (data !== undefined) {
    return <QueryView {...props} />;
  }
  if (isUnknownId(error)) {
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
