import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { createPhoneServices } from './src/services/phone/phoneServices';

const services = createPhoneServices();

function PhoneApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent('Sametick', () => PhoneApp);
