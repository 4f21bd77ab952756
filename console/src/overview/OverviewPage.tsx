import type { ReactElement } from 'react';
import Page from '../components/Page';
import AttentionCards from './AttentionCards';

export default function OverviewPage(): ReactElement {
  return (
    <Page
      title="Overview"
      subtitle="What needs attention, and how money has moved."
    >
      <AttentionCards />
    </Page>
  );
}
