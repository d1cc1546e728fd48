import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { App } from './App';
import { createPhoneServices } from './src/services/phone/phoneServices';

const services = createPhoneServices();

/** Native gestures need the root view. Browsers do not, so the web entry has none. */
function PhoneApp() {
  return (
    <GestureHandlerRootView>
      <App services={services} />
    </GestureHandlerRootView>
  );
}

AppRegistry.registerComponent('Sametick', () => PhoneApp);
