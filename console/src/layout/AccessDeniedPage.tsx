import type { ReactElement } from 'react';
import Page from '../components/Page';
import { useParentLink } from './useParentLink';

export default function AccessDeniedPage(): ReactElement {
  return (
    <Page
      title="This page is for admins"
      subtitle="Ask an admin to make the change, or to change your role."
      backLink={useParentLink()}
    />
  );
}
