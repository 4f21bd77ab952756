import type { ReactElement } from 'react';
import Page from '../components/Page';
import AttentionCards from './AttentionCards';
import VolumeSection from './VolumeSection';

export default function OverviewPage(): ReactElement {
  return (
    <Page
      title="Overview"
      subtitle="What needs attention, and how money has moved."
    >
      <AttentionCards />
      <VolumeSection />
    </Page>
  );
}
