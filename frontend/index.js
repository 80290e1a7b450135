import { registerRootComponent } from 'expo';

import { nativeAdapters } from './src/adapters/nativeAdapters';
import { App } from './src/App';

registerRootComponent(() => <App adapters={nativeAdapters} />);
