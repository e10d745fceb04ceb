import { Frame } from './src/components/Frame';
import { AppProvider } from './src/context/AppProvider';
import { RootStack } from './src/navigation/RootStack';
import type { Platform } from './src/platform/platform';

export const App = ({ platform }: { platform: Platform }) => (
  <Frame>
    <AppProvider platform={platform}>
      <RootStack />
    </AppProvider>
  </Frame>
);
