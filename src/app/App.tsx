import { useEffect, useState, type ReactNode } from 'react';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { AppNavigation } from '../navigation/AppNavigation';
import type { Services } from '../services/services';
import { ServicesContext } from '../services/ServicesContext';
import { createStores, StoresContext } from '../stores/stores';
import { NoticeContext } from '../ui/components/Screen';
import { ThemeProvider } from '../ui/ThemeProvider';
import { ToastHost } from '../ui/toast/ToastHost';
import { startApp } from './lifecycle';
import { SaveNotice } from './SaveNotice';
import { TaskProgress } from './TaskProgress';

const NOTICE = (
  <>
    <TaskProgress />
    <SaveNotice />
  </>
);

export function App({ services }: { services: Services }): ReactNode {
  const { useFontScale, loadFonts } = services;
  const fontScale = useFontScale();
  const [stores] = useState(() => createStores(services));
  const [fontsSettled, setFontsSettled] = useState(false);
  const opened = useStore(stores.bookStore, state => state.phase !== 'loading');

  useEffect(() => startApp(stores), [stores]);
  useEffect(() => {
    // The system's fonts are better than no app.
    const settle = (): void => setFontsSettled(true);
    loadFonts().then(settle, settle);
  }, [loadFonts]);

  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <ThemeProvider fontScale={fontScale}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <NoticeContext value={NOTICE}>
              {opened && fontsSettled && <AppNavigation />}
            </NoticeContext>
            <ToastHost />
          </SafeAreaProvider>
        </ThemeProvider>
      </StoresContext>
    </ServicesContext>
  );
}
