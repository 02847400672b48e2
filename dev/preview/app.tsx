import { AppRegistry } from 'react-native';

import { App } from '../../src/App';
import { browserServices } from './browserServices';

function PreviewApp() {
  return <App services={browserServices} />;
}

AppRegistry.registerComponent('Padak', () => PreviewApp);
AppRegistry.runApplication('Padak', {
  rootTag: document.getElementById('root'),
});
