import { registerRootComponent } from 'expo';
import { App } from 'rappo-app/src/App';

import { browserAdapters } from './adapters/browserAdapters';

registerRootComponent(() => <App adapters={browserAdapters} />);
