import { useMemo, type ReactNode } from 'react';
import { useSelector } from 'react-redux';
import { ScreenBannerContext, UiProviders } from './components';
import { SyncBanner, useNotices, useRefusalToasts } from './components/sync';
import { usePreferences } from './hooks';
import { Navigation } from './navigation/Navigation';
import { FirstPullScreen } from './screens/auth/FirstPullScreen';
import { StrandedScreen } from './screens/auth/StrandedScreen';
import { ServicesProvider } from './services/ServicesProvider';
import type { Services } from './services/types';
import { selectHasBook, selectStranded, selectWaiting, type State } from './store';
import { ClientProvider } from './store/device/ClientProvider';

const BANNER = <SyncBanner />;

function selectStage(state: State) {
  const { token, member } = state.session;
  if (!token) return 'signedOut';
  if (selectStranded(state).length) return 'stranded';
  if (!member) return 'noInstitute';
  return selectHasBook(state) ? member.role : 'firstPull';
}

function Institute({ role }: { role: 'owner' | 'tutor' }) {
  const waiting = useSelector(selectWaiting);
  const badges = useMemo(() => ({ Messages: waiting }), [waiting]);
  useNotices();
  useRefusalToasts();
  return (
    <ScreenBannerContext value={BANNER}>
      <Navigation access={role} badges={badges} />
    </ScreenBannerContext>
  );
}

function Screens() {
  const stage = useSelector(selectStage);
  if (stage === 'stranded') return <StrandedScreen />;
  if (stage === 'firstPull') return <FirstPullScreen />;
  return stage === 'owner' || stage === 'tutor' ? <Institute role={stage} /> : <Navigation access={stage} />;
}

function Themed({ children }: { children: ReactNode }) {
  const { theme, language } = usePreferences();
  return (
    <UiProviders theme={theme} language={language}>
      {children}
    </UiProviders>
  );
}

/** `children` are drawn over the screens, inside every provider. */
export function App({ services, children }: { services: Services; children?: ReactNode }) {
  return (
    <ServicesProvider services={services}>
      <ClientProvider>
        <Themed>
          <Screens />
          {children}
        </Themed>
      </ClientProvider>
    </ServicesProvider>
  );
}
