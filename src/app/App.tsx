import { useEffect, useState, type ReactElement } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { i18n } from '../i18n/i18n';
import type { Services } from '../ports/services';
import { AppContext } from '../screens/appContext';
import { loadStores, type Stores } from '../store/stores';
import { Notice } from '../ui/Notice';
import { useIsDark } from '../ui/theme';
import { Navigation } from './Navigation';

export function App({ services }: { services: Services }): ReactElement {
  return (
    <I18nextProvider i18n={i18n}>
      <SafeAreaProvider>
        <StatusBar barStyle={useIsDark() ? 'light-content' : 'dark-content'} />
        <StartUp services={services} />
      </SafeAreaProvider>
    </I18nextProvider>
  );
}

/** No screen shows before storage is read, so that a long streak never flashes up as 0. */
function StartUp({ services }: { services: Services }): ReactElement | null {
  const { t } = useTranslation();
  const [app, setApp] = useState<(Services & Stores) | 'loading' | 'failed'>('loading');
  const isLoading = app === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    loadStores(services.storage).then(
      stores => setApp({ ...services, ...stores }),
      () => setApp('failed'),
    );
  }, [services, isLoading]);

  if (isLoading) return null;
  if (app === 'failed') {
    return (
      <Notice
        title={t('storageFailed.title')}
        hint={t('storageFailed.hint')}
        actionLabel={t('common.tryAgain')}
        onAction={() => setApp('loading')}
      />
    );
  }
  return (
    <AppContext value={app}>
      <Navigation />
    </AppContext>
  );
}
