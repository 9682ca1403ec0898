import { LogBox } from 'react-native';
import { registerApp } from '../src/registerApp';
import { createNativeServices } from '../src/services/createNativeServices';
import { createFakeBilling } from './fakes/createFakeBilling';
import { createFakePush } from './fakes/createFakePush';
import { LIBRARY_WARNINGS } from './libraryWarnings';

LogBox.ignoreLogs(LIBRARY_WARNINGS);

registerApp({ ...createNativeServices(), billing: createFakeBilling(), push: createFakePush() });
