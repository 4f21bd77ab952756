import type { ReactElement } from 'react';
import { Admin, CustomRoutes, Resource } from 'react-admin';
import { Route } from 'react-router-dom';
import { authProvider } from './api/authProvider';
import { createDataProvider } from './api/createDataProvider';
import { queryClient } from './api/queryClient';
import AccessDeniedPage from './layout/AccessDeniedPage';
import ConsoleLayout from './layout/ConsoleLayout';
import NotFoundPage from './layout/NotFoundPage';
import OverviewPage from './overview/OverviewPage';
import { RESOURCES } from './resources';
import EnrolmentPage from './signIn/EnrolmentPage';
import SignInPage from './signIn/SignInPage';
import { darkTheme, lightTheme } from './theme/themes';

const dataProvider = createDataProvider(RESOURCES);

export default function ConsoleApp(): ReactElement {
  return (
    <Admin
      authProvider={authProvider}
      dataProvider={dataProvider}
      queryClient={queryClient}
      layout={ConsoleLayout}
      loginPage={SignInPage}
      dashboard={OverviewPage}
      catchAll={NotFoundPage}
      accessDenied={AccessDeniedPage}
      lightTheme={lightTheme}
      darkTheme={darkTheme}
      requireAuth
      disableTelemetry
    >
      {RESOURCES.map(({ name, menu, list, show }) => (
        <Resource
          key={name}
          name={name}
          list={list}
          show={show}
          options={{ label: menu?.label }}
        />
      ))}
      <CustomRoutes noLayout>
        <Route path="/enrol/:token" element={<EnrolmentPage />} />
      </CustomRoutes>
    </Admin>
  );
}
